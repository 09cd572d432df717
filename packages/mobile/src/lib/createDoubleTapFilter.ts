const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 30;

type Tap = { buttonId: string; x: number; y: number; timeMs: number };

function isDoubleTap(first: Tap, second: Tap): boolean {
  const intervalMs = second.timeMs - first.timeMs;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return intervalMs > 0 && intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_DISTANCE;
}

/**
 * Returns a predicate that rejects the second half of a double tap if it hits another button than
 * the first did, such as the Delete button of the row that moved up.
 */
export function createDoubleTapFilter(): (tap: Tap) => boolean {
  let previousTap: Tap | null = null;

  return (tap) => {
    if (previousTap && previousTap.buttonId !== tap.buttonId && isDoubleTap(previousTap, tap)) {
      return false;
    }
    previousTap = tap;
    return true;
  };
}
