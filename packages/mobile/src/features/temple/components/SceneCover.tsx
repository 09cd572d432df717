import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { DARK_PALETTE } from "@/theme/palettes";

const REVEAL = { duration: 700, reduceMotion: ReduceMotion.Never };

type SceneCoverProps = { isSceneReady: boolean; fadeOpacity: SharedValue<number> };

/** Hides the GL surface until it has a picture, and dims it for travel with Reduce Motion. */
export function SceneCover({ isSceneReady, fadeOpacity }: SceneCoverProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: fadeOpacity.get() }));
  const coverStyle = useAnimatedStyle(() => ({
    opacity: isSceneReady ? withTiming(0, REVEAL) : 1,
  }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fade, fadeStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.cover, coverStyle]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { backgroundColor: DARK_PALETTE.page },
  cover: { backgroundColor: colors.page },
}));
