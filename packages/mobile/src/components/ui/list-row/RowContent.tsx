import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";

import { AppText } from "../app-text/AppText";
import { GlyphBadge } from "../glyph/GlyphBadge";
import type { GlyphName } from "../glyph/glyphRegistry";

export type RowContentProps = {
  title: string;
  detail?: string;
  glyph?: GlyphName;
  titleLanguage?: string;
  detailLanguage?: string;
};

export function RowContent({
  title,
  detail,
  glyph,
  titleLanguage,
  detailLanguage,
}: RowContentProps) {
  const { isCompact } = useLayout();
  return (
    <>
      {glyph && !isCompact && <GlyphBadge name={glyph} />}
      <View style={styles.column}>
        <AppText variant="label" language={titleLanguage} style={styles.text}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted" language={detailLanguage} style={styles.text}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "flex-start", gap: 2 },
  text: { maxWidth: "100%" },
});
