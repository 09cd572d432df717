import { useSyncExternalStore } from "react";

import { useServices } from "@/hooks/useRuntime";

import { createPollingSubscription } from "./createPollingSubscription";

const POLL_INTERVAL_MS = 1000;

const subscribeToVolume = createPollingSubscription(POLL_INTERVAL_MS);

export function useIsVolumeZero(): boolean {
  return useSyncExternalStore(subscribeToVolume, useServices().audio.isVolumeZero);
}
