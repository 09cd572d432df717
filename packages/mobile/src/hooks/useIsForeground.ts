import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { subscribeToAppState } from "./subscribeToAppState";

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}
