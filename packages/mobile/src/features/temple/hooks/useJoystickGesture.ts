import { useCallback, useEffect, useRef } from "react";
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
  const originRef = useRef({ x: 0, y: 0 });
  const stick = useSharedValue({ x: 0, y: 0, right: 0, forward: 0 });

  function applyTouch({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void {
    const { x, y } = originRef.current;
    const { right, forward } = getJoystickDeflection(absoluteX - x, absoluteY - y, JOYSTICK_RADIUS);
    stick.set({ x, y, right, forward });
    activation.set(1);
    setAxes(right, forward);
  }

  const releaseStick = useCallback(() => {
    activation.set(0);
    setAxes(0, 0);
  }, [activation, setAxes]);

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    onBegin: ({ absoluteX, absoluteY }) => {
      originRef.current = { x: absoluteX, y: absoluteY };
    },
    onActivate: applyTouch,
    onUpdate: applyTouch,
    onFinalize: releaseStick,
  });

  // The temple can be hidden in the middle of a drag.
  useEffect(() => releaseStick, [releaseStick]);

  const ringStyle = useAnimatedStyle(() => ({
    opacity: activation.get(),
    transform: [
      { translateX: stick.get().x - JOYSTICK_RADIUS },
      { translateY: stick.get().y - JOYSTICK_RADIUS },
    ],
  }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: stick.get().right * JOYSTICK_RADIUS },
      { translateY: -stick.get().forward * JOYSTICK_RADIUS },
    ],
  }));

  return { gesture, ringStyle, knobStyle };
}
