import { router } from "expo-router";
import { Keyboard, StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { getLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { useRowStyles } from "@/components/ui/list-row/useRowStyles";
import { formatReference } from "@/lib/texts/formatReference";
import { getReaderRoute } from "@/lib/texts/getReaderRoute";
import type { CatalogueEntry } from "@/lib/texts/textItem";

import { parseTerms } from "../lib/search/foldText";
import { buildSnippet } from "../lib/search/matches";
import { ScriptureText } from "./ScriptureText";
import { TextDirectionView } from "./TextDirectionView";

type PassagePreviewProps = {
  entry: CatalogueEntry;
  /** Omit it to link to the whole text. */
  passageNumber?: number;
  text: string;
  language: string;
  query?: string;
  testID: string;
};

/** A row that cites a passage, shows part of it and opens it in the Reader. */
export function PassagePreview({
  entry,
  passageNumber,
  text,
  language,
  query = "",
  testID,
}: PassagePreviewProps) {
  const rowStyles = useRowStyles();
  const terms = parseTerms(query);
  const reference = passageNumber ? formatReference(entry, passageNumber) : entry.reference;
  const needsTitle = !reference.startsWith(entry.title) && !text.startsWith(`${entry.title} ·`);

  function openReader(): void {
    Keyboard.dismiss();
    router.navigate(getReaderRoute(entry.id, passageNumber, query));
  }

  return (
    <AppPressable
      {...getLanguageProps(entry.language)}
      role="button"
      onPress={openReader}
      style={({ pressed }) => [rowStyles.row, pressed && rowStyles.pressed]}
      testID={testID}
    >
      <TextDirectionView language={entry.language} style={styles.content}>
        <AppText variant="captionBold" color="brand" language={entry.language}>
          {needsTitle ? `${reference} · ${entry.title}` : reference}
        </AppText>
        <ScriptureText
          text={buildSnippet(text, terms)}
          terms={terms}
          language={language}
          fontSize={15}
        />
      </TextDirectionView>
    </AppPressable>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: 2 } });
