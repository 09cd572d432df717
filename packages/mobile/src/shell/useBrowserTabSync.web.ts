import { useEffect } from "react";

import { subscribeToAppState } from "@/hooks/subscribeToAppState";
import { useRuntime } from "@/hooks/useRuntime";

/** Loads what other browser tabs have saved, each time that this tab becomes visible. */
export function useBrowserTabSync(): void {
  const { reloadRecords } = useRuntime();
  useEffect(() => {
    return subscribeToAppState((state) => {
      if (state === "active") void reloadRecords();
    });
  }, [reloadRecords]);
}
