import { useEffect } from "react";

import { subscribeToAppState } from "./subscribeToAppState";

/** Calls `onBackground` when the screen locks or the user switches to another app. */
export function useOnBackground(onBackground: () => void): void {
  useEffect(() => {
    return subscribeToAppState((state) => {
      if (state === "background") onBackground();
    });
  }, [onBackground]);
}
