import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { COMPOSITOR_LAYER } from "@/theme/compositorLayer";
import { RADIUS } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** A disc that fills its square parent, and spreads and fades as `progress` goes from 0 to 1. */
export function Ripple({ progress }: { progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 0.7 + 0.45 * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.disc, { backgroundColor: colors.highlight }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  disc: {
    ...COMPOSITOR_LAYER,
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
});
