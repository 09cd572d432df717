import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/ui/round-button/RoundButton";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { SPACE } from "@/theme/tokens";

import { useText } from "../hooks/useLibrary";
import { findPassage } from "../lib/contents";
import { PassagePreview } from "./PassagePreview";

type BookmarkRowProps = { entry: CatalogueEntry; passageNumber: number; onRemove: () => void };

export function BookmarkRow({ entry, passageNumber, onRemove }: BookmarkRowProps) {
  const { t } = useTranslation();
  const passage = findPassage(useText(entry).value?.body ?? [], passageNumber);
  return (
    <View style={styles.row}>
      <View style={styles.preview}>
        <PassagePreview
          entry={entry}
          passageNumber={passageNumber}
          text={passage?.lines.join(" ") ?? ""}
          language={entry.language}
          testID="bookmark"
        />
      </View>
      <RoundButton glyph="x" label={t("texts.bookmarks.remove")} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, marginEnd: -SPACE.sm },
  preview: { flex: 1 },
});
