import { useSyncExternalStore } from "react";

import type { Sit } from "../lib/sit";

const POLL_INTERVAL_MS = 100;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current time, rounded down to a whole second of the sit's timeline. */
export function useSitClock({ originMs }: Sit): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => originMs + Math.floor((Date.now() - originMs) / 1000) * 1000,
  );
}
