import { subscribeToAppState } from "./subscribeToAppState";

const POLL_INTERVAL_MS = 30_000;

export function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToAppState(onChange);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
