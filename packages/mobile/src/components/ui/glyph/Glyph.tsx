import { StyleSheet, View } from "react-native";

import { useIsRightToLeft } from "@/i18n/useIsRightToLeft";
import type { ColorRole } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { type GlyphName, GLYPHS } from "./glyphRegistry";

type GlyphProps = { name: GlyphName; size?: number; color?: ColorRole };

const DIRECTIONAL_GLYPHS: GlyphName[] = ["chevron-left", "chevron-right", "undo-2"];

export function Glyph({ name, size = 20, color = "text" }: GlyphProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_GLYPHS.includes(name);
  const Icon = GLYPHS[name];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Icon size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
