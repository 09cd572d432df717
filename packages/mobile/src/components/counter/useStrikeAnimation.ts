import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

/** `progress` jumps to 0 on each `playAnimation`, and eases back to its resting value of 1. */
export function useStrikeAnimation(durationMs: number) {
  const progress = useSharedValue(1);

  function playAnimation(): void {
    progress.set(0);
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }

  return { progress, playAnimation };
}
