import { useStore } from "zustand";

import { getActiveMeditations } from "@/store/activeMeditations";

import { useRuntime } from "./useRuntime";

/** True while a sit or a guided meditation is running or paused. */
export function useIsMeditating(): boolean {
  return useStore(
    getActiveMeditations(useRuntime()),
    ({ isSitActive, isGuidedActive }) => isSitActive || isGuidedActive,
  );
}
