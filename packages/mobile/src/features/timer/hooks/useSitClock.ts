import { useSyncExternalStore } from "react";

import type { Sit } from "../lib/sit";
import { createPollingSubscription } from "./createPollingSubscription";

const POLL_INTERVAL_MS = 100;

const subscribeToSitClock = createPollingSubscription(POLL_INTERVAL_MS);

/** Returns the current time, rounded down to a whole second of the sit's timeline. */
export function useSitClock({ originMs }: Sit): number {
  return useSyncExternalStore(
    subscribeToSitClock,
    () => originMs + Math.floor((Date.now() - originMs) / 1000) * 1000,
  );
}
