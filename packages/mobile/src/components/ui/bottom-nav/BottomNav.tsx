import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTENT_WIDTH, PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { Glyph } from "../glyph/Glyph";
import type { GlyphName } from "../glyph/glyphRegistry";

type BottomNavTab = {
  label: string;
  glyph: GlyphName;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
};

export function BottomNav({ tabs }: { tabs: BottomNavTab[] }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ label, glyph, isSelected, onPress, testID }) => (
          <Pressable
            key={testID}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            testID={testID}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={[styles.glyph, isSelected && styles.selectedGlyph]}>
              <Glyph name={glyph} size={22} color={isSelected ? "brandLabel" : "muted"} />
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
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.panel,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: CONTENT_WIDTH.regular },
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
  selectedGlyph: { backgroundColor: colors.brand },
  label: { alignSelf: "stretch" },
}));
