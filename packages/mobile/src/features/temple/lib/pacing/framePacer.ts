export const SLOW_FRAME_MS = 40;

const SETTLE_MS = 1200;
const IDLE_AFTER_MS = 30_000;
const MAX_INTERVAL_MS = 2000;

type Activity = "moving" | "still" | "idle";

/**
 * The intervals give 60, 30 and 20 frames a second, with a margin for jitter.
 * After a slow frame the interval is `costMultiple` times its cost, which leaves time for input.
 */
const PACING: Record<Activity, { intervalMs: number; costMultiple: number }> = {
  moving: { intervalMs: 10, costMultiple: 1.25 },
  still: { intervalMs: 29, costMultiple: 5 },
  idle: { intervalMs: 46, costMultiple: 10 },
};

/** Decides on which display refreshes to draw. */
export function createFramePacer(startMs: number) {
  let movedAtMs = startMs - SETTLE_MS;
  let drawnAtMs = -Infinity;
  let lastCostMs = 0;
  let sustainedCostMs = 0;

  function getActivity(nowMs: number): Activity {
    if (movedAtMs > drawnAtMs) return "moving";
    return nowMs - movedAtMs < IDLE_AFTER_MS ? "still" : "idle";
  }

  return {
    recordMotion(nowMs: number): void {
      movedAtMs = nowMs;
    },
    /** `costMs` runs from the start of the frame to the next display refresh. */
    recordFrame(startedAtMs: number, costMs: number): void {
      drawnAtMs = startedAtMs;
      // The minimum of two samples ignores a single stall, such as a React render.
      sustainedCostMs = Math.min(lastCostMs, costMs);
      lastCostMs = costMs;
    },
    isFrameDue(nowMs: number): boolean {
      const { intervalMs, costMultiple } = PACING[getActivity(nowMs)];
      const delayMs = sustainedCostMs > SLOW_FRAME_MS ? sustainedCostMs * costMultiple : intervalMs;
      return nowMs - drawnAtMs >= Math.min(delayMs, MAX_INTERVAL_MS);
    },
    hasSettled: (nowMs: number): boolean => nowMs - movedAtMs >= SETTLE_MS,
  };
}
