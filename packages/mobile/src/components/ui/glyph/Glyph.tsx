import { StyleSheet, View } from "react-native";

import { getDirection } from "@/i18n/scripts";
import { useLanguage } from "@/i18n/useLanguage";
import type { ColorRole } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { type GlyphName, GLYPHS } from "./glyphRegistry";

type GlyphProps = { name: GlyphName; size?: number; color?: ColorRole };

const DIRECTIONAL_GLYPHS: GlyphName[] = ["chevron-left", "chevron-right", "undo-2"];

export function Glyph({ name, size = 20, color = "text" }: GlyphProps) {
  const { colors } = useTheme();
  const isMirrored = getDirection(useLanguage()) === "rtl" && DIRECTIONAL_GLYPHS.includes(name);
  const Icon = GLYPHS[name];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Icon size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
