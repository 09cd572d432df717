import { useEffect } from "react";

import { blockReload } from "@/store/canReloadApp";

import { useRuntime } from "./useRuntime";

/** Defers the app's automatic reload while the caller has state that is only in memory. */
export function useBlockReload(hasUnsavedState: boolean): void {
  const runtime = useRuntime();
  useEffect(() => (hasUnsavedState ? blockReload(runtime) : undefined), [runtime, hasUnsavedState]);
}
