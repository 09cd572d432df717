import { createStore } from "zustand/vanilla";

import { defineRuntimeSingleton } from "./appRuntime";

/** Whether a sit or a guided meditation is in progress. A paused one counts. */
export const getActiveMeditations = defineRuntimeSingleton(() =>
  createStore(() => ({ isSitActive: false, isGuidedActive: false })),
);
