import { getActiveMeditations } from "./activeMeditations";
import type { AppRuntime } from "./appRuntime";

/** A reload would stop a meditation's audio, and drop each write that awaits a retry. */
export function canReloadApp(runtime: AppRuntime): boolean {
  const { isSitActive, isGuidedActive } = getActiveMeditations(runtime).getState();
  const { failures } = runtime.storageHealth.store.getState();
  return !isSitActive && !isGuidedActive && failures.every(({ kind }) => kind === "corrupt");
}
