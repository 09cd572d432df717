import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { useLayout } from "@/hooks/useLayout";
import { useIsRightToLeft } from "@/i18n/useIsRightToLeft";
import { LIGHT_PALETTE } from "@/theme/palettes";
import { PRESSED_TRANSFORM, RADIUS, SPACE, THEMES } from "@/theme/tokens";
import { ThemeContext } from "@/theme/useTheme";

const RIDGE_PATHS = [
  "M0 132V118c90-4 190 2 270-6 60-6 100-4 140-22 30-14 46-30 70-22s34 16 58 6 40-34 62-30c16 3 28 14 40 20v68Z",
  "M0 132v-8c120 2 230-2 320-2 50 0 84-18 116-16s52-22 84-16 50 14 76 2c18-8 30-8 44-4v44Z",
  "M300 132c70-4 110-8 150-8 44 0 64-14 100-12s58 8 90-4v24Z",
];

/** A night landscape, which keeps the light palette's pine green in both themes. */
export function TimerTile() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isRightToLeft = useIsRightToLeft();
  return (
    <ThemeContext value={THEMES.light}>
      <AppPressable
        role="button"
        onPress={() => router.navigate("/practice/timer")}
        testID="practice-timer"
        style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, isRightToLeft && styles.mirrored]}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 640 132"
            preserveAspectRatio="xMaxYMax slice"
          >
            {/* A large title would overlap the moon and lose its contrast. */}
            {!isCompact && <Circle cx={574} cy={48} r={24} fill={LIGHT_PALETTE.highlight} />}
            {["#3a775f", "#1c503e", "#12382b"].map((fill, index) => (
              <Path key={fill} d={RIDGE_PATHS[index]} fill={fill} />
            ))}
          </Svg>
        </View>
        <Glyph name="timer" size={30} color="brandLabel" />
        <AppText variant={isCompact ? "subheading" : "heading"} color="brandLabel">
          {t("practice.timer.title")}
        </AppText>
        <AppText variant="caption" color="brandLabel">
          {t("practice.timer.detail")}
        </AppText>
      </AppPressable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: "center",
    gap: 2,
    minHeight: 132,
    overflow: "hidden",
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_PALETTE.brand,
  },
  pressed: { backgroundColor: LIGHT_PALETTE.brandPressed, transform: PRESSED_TRANSFORM },
  mirrored: { transform: [{ scaleX: -1 }] },
});
