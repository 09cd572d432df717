import { View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { AppPressable } from "../app-pressable/AppPressable";
import { AppText } from "../app-text/AppText";
import { Glyph } from "../glyph/Glyph";
import type { GlyphName } from "../glyph/glyphRegistry";

type BottomNavTabProps = {
  value: string;
  label: string;
  glyph: GlyphName;
  isSelected: boolean;
  onSelect: (value: string) => void;
  testID: string;
};

export function BottomNavTab({
  value,
  label,
  glyph,
  isSelected,
  onSelect,
  testID,
}: BottomNavTabProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <AppPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(value)}
      testID={testID}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      {/* Both glyphs stay mounted, so that a tab change redraws no SVG. */}
      <View style={styles.glyph}>
        <Glyph name={glyph} size={22} color="muted" />
        <View style={[styles.glyph, styles.selectedGlyph, !isSelected && styles.hidden]}>
          <Glyph name={glyph} size={22} color="brandLabel" />
        </View>
      </View>
      {!isCompact && (
        <AppText
          variant="tinyBold"
          color={isSelected ? "brand" : "muted"}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 6, paddingBottom: SPACE.xs },
  pressed: { opacity: 0.7, transform: PRESSED_TRANSFORM },
  glyph: {
    alignItems: "center",
    justifyContent: "center",
    width: 38,
    height: 38,
    overflow: "hidden",
    borderRadius: RADIUS.pill,
  },
  selectedGlyph: { position: "absolute", backgroundColor: colors.brand },
  hidden: { opacity: 0 },
  label: { alignSelf: "stretch" },
}));
