import { AppState } from "react-native";

const POLL_INTERVAL_MS = 30_000;

export function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}
