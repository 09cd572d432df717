import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/tokens";

import { Glyph } from "./Glyph";
import type { GlyphName } from "./glyphRegistry";

export function GlyphBadge({ name, size = 40 }: { name: GlyphName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Glyph name={name} size={size * 0.55} color="brand" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandWash,
  },
}));
