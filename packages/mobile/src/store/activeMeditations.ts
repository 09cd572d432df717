import { createStore } from "zustand/vanilla";

import { defineRuntimeSingleton } from "./appRuntime";

/** A paused sit or guided meditation is also active. */
type ActiveMeditations = { isSitActive: boolean; isGuidedActive: boolean };

export const getActiveMeditations = defineRuntimeSingleton(() =>
  createStore<ActiveMeditations>(() => ({ isSitActive: false, isGuidedActive: false })),
);

export function hasActiveMeditation({ isSitActive, isGuidedActive }: ActiveMeditations): boolean {
  return isSitActive || isGuidedActive;
}
