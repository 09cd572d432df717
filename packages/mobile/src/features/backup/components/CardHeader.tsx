import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { GlyphBadge } from "@/components/ui/glyph/GlyphBadge";
import type { GlyphName } from "@/components/ui/glyph/glyphRegistry";
import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

type CardHeaderProps = { glyph: GlyphName; title: string; detail: string; action?: ReactNode };

export function CardHeader({ glyph, title, detail, action }: CardHeaderProps) {
  const { isCompact } = useLayout();
  return (
    <View style={styles.row}>
      {!isCompact && <GlyphBadge name={glyph} size={48} />}
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="subheading">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flex: 1, minWidth: 0 },
});
