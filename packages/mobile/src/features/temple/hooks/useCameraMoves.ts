import { ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";

import type { ZoneId } from "@/lib/zones";

import type { Point } from "../lib/planGeometry";
import { useVisit } from "./useVisit";

const FADE = { duration: 250, reduceMotion: ReduceMotion.Never };

/** A move is animated, or a fade with Reduce Motion, or immediate when there is no scene. */
export function useCameraMoves(hasScene: boolean) {
  const visit = useVisit();
  const fadeOpacity = useSharedValue(0);

  function startMove(applyMove: (isInstant: boolean) => void): void {
    if (!hasScene) return applyMove(true);
    if (!visit.frame.isMotionReduced) return applyMove(false);
    fadeOpacity.set(withTiming(1, FADE));
    setTimeout(() => {
      applyMove(true);
      fadeOpacity.set(withTiming(0, FADE));
    }, FADE.duration);
  }

  return {
    fadeOpacity,
    walkTo: (target: Point) => startMove((isInstant) => visit.walkTo(target, isInstant)),
    travelTo: (zone: ZoneId) => startMove((isInstant) => visit.travelTo(zone, isInstant)),
    setSeated: (isSeated: boolean) =>
      startMove((isInstant) => visit.setSeated(isSeated, isInstant)),
  };
}
