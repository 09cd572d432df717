import { useRef } from "react";
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useServices } from "@/hooks/useRuntime";
import { useSounds } from "@/hooks/useSounds";

import { useVisit } from "./useVisit";

const SOUND_IDS = ["greatBell"] as const;
const DRAW_BACK_MS = 700;
const RELEASE_MS = 320;
const REBOUND_MS = 800;
const REBOUND_POSITIONS = [-0.45, 0.22, -0.1, 0];

function createSwing(position: number, duration: number, easing = Easing.inOut(Easing.sin)) {
  return withTiming(position, { duration, easing, reduceMotion: ReduceMotion.Never });
}

export function useGreatBell() {
  const visit = useVisit();
  const { haptics } = useServices();
  const playSound = useSounds("temple", SOUND_IDS);
  const logSwing = useSharedValue(0);
  const isImpactPendingRef = useRef(false);

  function handleImpact(): void {
    isImpactPendingRef.current = false;
    playSound("greatBell");
    haptics.playTap();
    visit.updateFrame({ secondsSinceBellStrike: 0 });
  }

  function strikeBell(): void {
    if (isImpactPendingRef.current) return;
    isImpactPendingRef.current = true;
    logSwing.set(
      withSequence(
        ReduceMotion.Never,
        createSwing(-1, DRAW_BACK_MS),
        createSwing(1, RELEASE_MS, Easing.in(Easing.quad)),
        ...REBOUND_POSITIONS.map((position) => createSwing(position, REBOUND_MS)),
      ),
    );
    // A timer fires even if the frame that shows the impact is dropped.
    setTimeout(handleImpact, DRAW_BACK_MS + RELEASE_MS);
  }

  return { logSwing, strikeBell };
}
