import { clamp } from "@/lib/clamp";

import { SLOW_FRAME_MS } from "./framePacer";

/** Buffer pixels for each layout point. */
const MAX_PIXEL_RATIO = 2;
const REDUCED_PIXEL_RATIOS = [1.5, 1.1, 0.8, 0.6];
/** Frame time matters less while the camera is still, so that ratio has a lower bound. */
const MIN_STILL_PIXEL_RATIO = 1.5;

/** A level has under twice the pixels of the next, so a fast frame cannot become a slow one. */
const FAST_FRAME_MS = SLOW_FRAME_MS / 2;
const SLOW_TIME_TO_LOWER_MS = 400;
/** Limits one frame's contribution, so a single stall does not lower the resolution. */
const MAX_COUNTED_COST_MS = SLOW_TIME_TO_LOWER_MS / 2;
const FAST_FRAMES_TO_RAISE = 600;

export type AdaptiveResolution = ReturnType<typeof createAdaptiveResolution>;

export function createAdaptiveResolution(devicePixelRatio: number) {
  const fullRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
  const ratios = [fullRatio, ...REDUCED_PIXEL_RATIOS.filter((ratio) => ratio < fullRatio)];
  let level = 0;
  let slowTimeMs = 0;
  let fastFrameCount = 0;

  function setLevel(nextLevel: number): void {
    level = clamp(nextLevel, 0, ratios.length - 1);
    slowTimeMs = 0;
    fastFrameCount = 0;
  }

  return {
    recordMovingFrame(costMs: number): void {
      const changeMs = costMs > SLOW_FRAME_MS ? Math.min(costMs, MAX_COUNTED_COST_MS) : -costMs;
      slowTimeMs = Math.max(slowTimeMs + changeMs, 0);
      fastFrameCount = costMs < FAST_FRAME_MS ? fastFrameCount + 1 : 0;
      if (slowTimeMs >= SLOW_TIME_TO_LOWER_MS) setLevel(level + 1);
      if (fastFrameCount === FAST_FRAMES_TO_RAISE) setLevel(level - 1);
    },
    getPixelRatio(isStill: boolean): number {
      return Math.max(ratios[level]!, isStill ? Math.min(fullRatio, MIN_STILL_PIXEL_RATIO) : 0);
    },
  };
}
