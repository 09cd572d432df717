import { getActiveMeditations, hasActiveMeditation } from "./activeMeditations";
import { type AppRuntime, defineRuntimeSingleton } from "./appRuntime";

const getReloadBlockers = defineRuntimeSingleton(() => new Set<symbol>());

/** Makes `canReloadApp` return false until the returned function is called. */
export function blockReload(runtime: AppRuntime): () => void {
  const blocker = Symbol();
  getReloadBlockers(runtime).add(blocker);
  return () => void getReloadBlockers(runtime).delete(blocker);
}

/** A reload would stop a meditation's audio, and drop unsaved input and writes that await a retry. */
export function canReloadApp(runtime: AppRuntime): boolean {
  const isMeditating = hasActiveMeditation(getActiveMeditations(runtime).getState());
  const isBlocked = getReloadBlockers(runtime).size > 0;
  const { failures } = runtime.storageHealth.store.getState();
  return !isMeditating && !isBlocked && failures.every(({ kind }) => kind === "corrupt");
}
