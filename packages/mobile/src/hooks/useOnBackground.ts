import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `onBackground` when the screen locks or the user switches to another app. */
export function useOnBackground(onBackground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") onBackground();
    });
    return () => subscription.remove();
  }, [onBackground]);
}
