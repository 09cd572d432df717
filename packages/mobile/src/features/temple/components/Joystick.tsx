import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { RADIUS } from "@/theme/tokens";

export const JOYSTICK_RADIUS = 46;

type AnimatedViewStyle = ComponentProps<typeof Animated.View>["style"];
type JoystickProps = { style?: AnimatedViewStyle; knobStyle?: AnimatedViewStyle; testID?: string };

/** Presentational. `SceneGestures` handles the touch input. */
export function Joystick({ style, knobStyle, testID }: JoystickProps) {
  return (
    <Animated.View style={[styles.ring, style]} testID={testID}>
      <Animated.View style={[styles.knob, knobStyle]} />
    </Animated.View>
  );
}

// The scene is behind the joystick in both themes, so its colours are fixed.
const styles = StyleSheet.create({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    width: 2 * JOYSTICK_RADIUS,
    height: 2 * JOYSTICK_RADIUS,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: "rgba(255, 253, 248, 0.55)",
    backgroundColor: "rgba(16, 23, 20, 0.16)",
    pointerEvents: "none",
  },
  knob: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    backgroundColor: "rgba(255, 253, 248, 0.7)",
  },
});
