import { getActiveMeditations, hasActiveMeditation } from "./activeMeditations";
import type { AppRuntime } from "./appRuntime";

/** A reload would stop a meditation's audio, and drop each write that awaits a retry. */
export function canReloadApp(runtime: AppRuntime): boolean {
  const isMeditating = hasActiveMeditation(getActiveMeditations(runtime).getState());
  const { failures } = runtime.storageHealth.store.getState();
  return !isMeditating && failures.every(({ kind }) => kind === "corrupt");
}
