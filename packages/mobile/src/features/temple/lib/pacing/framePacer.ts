import { lerp } from "../interpolation";

export const SLOW_FRAME_MS = 40;

const SETTLE_MS = 1200;
const IDLE_AFTER_MS = 30_000;
const MAX_INTERVAL_MS = 4000;
const COST_SMOOTHING = 0.4;

/**
 * The intervals give 60, 30 and 20 frames a second, with a margin for jitter. When frames are slow,
 * the interval is `costMultiple` times their cost instead, which leaves the rest for input.
 */
const PACING = {
  moving: { intervalMs: 10, costMultiple: 0 },
  still: { intervalMs: 29, costMultiple: 5 },
  idle: { intervalMs: 46, costMultiple: 10 },
};

/** Decides on which display refreshes to draw. */
export function createFramePacer(startMs: number) {
  let movedAtMs = startMs - SETTLE_MS;
  // The surface still shows its last frame, so the tab can appear before a new one is drawn.
  let drawnAtMs = startMs;
  let averageCostMs = 0;

  function getPacing(nowMs: number) {
    if (movedAtMs > drawnAtMs) return PACING.moving;
    return nowMs - movedAtMs < IDLE_AFTER_MS ? PACING.still : PACING.idle;
  }

  function areFramesSlow(): boolean {
    return averageCostMs > SLOW_FRAME_MS;
  }

  return {
    areFramesSlow,
    recordMotion(nowMs: number): void {
      movedAtMs = nowMs;
    },
    /** `costMs` runs from the start of the frame to the next display refresh. */
    recordFrame(startedAtMs: number, costMs: number): void {
      drawnAtMs = startedAtMs;
      averageCostMs = lerp(averageCostMs, costMs, COST_SMOOTHING);
    },
    isFrameDue(nowMs: number): boolean {
      const { intervalMs, costMultiple } = getPacing(nowMs);
      const delayMs = areFramesSlow() ? averageCostMs * costMultiple : intervalMs;
      return nowMs - drawnAtMs >= Math.min(delayMs, MAX_INTERVAL_MS);
    },
    hasSettled: (nowMs: number): boolean => nowMs - movedAtMs >= SETTLE_MS,
  };
}
