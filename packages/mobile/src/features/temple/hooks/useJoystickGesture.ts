import { usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { JOYSTICK_RADIUS } from "../components/Joystick";
import { getJoystickDeflection } from "../lib/getJoystickDeflection";
import { useVisit } from "./useVisit";

/** A touch that moves further than this is a drag, and no longer a tap. */
export const DRAG_THRESHOLD = 8;

/** The joystick centres on the point that was touched. `activation` is 1 during a drag, else 0. */
export function useJoystickGesture(activation: SharedValue<number>) {
  const { setAxes } = useVisit();
  const origin = useSharedValue({ x: 0, y: 0 });
  const deflection = useSharedValue({ right: 0, forward: 0 });

  function applyTouch({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void {
    const { x, y } = origin.get();
    const { right, forward } = getJoystickDeflection(absoluteX - x, absoluteY - y, JOYSTICK_RADIUS);
    activation.set(1);
    deflection.set({ right, forward });
    setAxes(right, forward);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: DRAG_THRESHOLD,
    onBegin: ({ absoluteX, absoluteY }) => origin.set({ x: absoluteX, y: absoluteY }),
    onActivate: applyTouch,
    onUpdate: applyTouch,
    onFinalize: () => {
      activation.set(0);
      setAxes(0, 0);
    },
  });

  const ringStyle = useAnimatedStyle(() => ({
    opacity: activation.get(),
    transform: [
      { translateX: origin.get().x - JOYSTICK_RADIUS },
      { translateY: origin.get().y - JOYSTICK_RADIUS },
    ],
  }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: deflection.get().right * JOYSTICK_RADIUS },
      { translateY: -deflection.get().forward * JOYSTICK_RADIUS },
    ],
  }));

  return { gesture, ringStyle, knobStyle };
}
