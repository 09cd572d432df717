import { AppState, type AppStateStatus } from "react-native";

/** Returns the unsubscribe function. */
export function subscribeToAppState(onChange: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}
