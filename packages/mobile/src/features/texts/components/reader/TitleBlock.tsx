import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { useLayout } from "@/hooks/useLayout";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { SPACE } from "@/theme/tokens";

import { FallbackLabel } from "../FallbackLabel";
import { ScriptureText } from "../ScriptureText";
import { Ornament } from "./Ornament";

export function TitleBlock({
  entry,
  introduction,
}: {
  entry: CatalogueEntry;
  introduction?: string;
}) {
  const { isCompact } = useLayout();
  const { language } = entry;
  return (
    <View style={styles.block}>
      <View style={styles.fullWidth}>
        <AppText
          role="heading"
          aria-level={2}
          variant="scriptureTitle"
          fontSize={isCompact ? 18 : undefined}
          align="center"
          language={language}
        >
          {entry.title}
        </AppText>
        <ScriptureText
          text={entry.originalTitle}
          language="und-Latn"
          fontSize={isCompact ? 13 : 15}
          color="highlightText"
          align="center"
        />
      </View>
      {introduction ? (
        <AppText color="muted" align="center" language={language} style={styles.fullWidth}>
          {introduction}
        </AppText>
      ) : null}
      <FallbackLabel entries={[entry]} />
      <Ornament />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: "center",
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.lg,
  },
  fullWidth: { alignSelf: "stretch" },
});
