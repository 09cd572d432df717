import { useEffect } from "react";
import { AppState } from "react-native";

import { useRuntime } from "@/hooks/useRuntime";

/** Loads what other browser tabs have saved, each time that this tab becomes visible. */
export function useBrowserTabSync(): void {
  const { reloadRecords } = useRuntime();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void reloadRecords();
    });
    return () => subscription.remove();
  }, [reloadRecords]);
}
