import { useStore } from "zustand";

import { getActiveMeditations, hasActiveMeditation } from "@/store/activeMeditations";

import { useRuntime } from "./useRuntime";

/** True while a sit or a guided meditation is running or paused. */
export function useIsMeditating(): boolean {
  return useStore(getActiveMeditations(useRuntime()), hasActiveMeditation);
}
