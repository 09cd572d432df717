import { useSyncExternalStore } from "react";

import { useServices } from "@/hooks/useRuntime";

const POLL_INTERVAL_MS = 1000;

function subscribeToVolume(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useIsVolumeZero(): boolean {
  return useSyncExternalStore(subscribeToVolume, useServices().audio.isVolumeZero);
}
