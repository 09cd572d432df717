import { useStore } from "zustand";

import { useRuntime } from "@/hooks/useRuntime";

import { getTempleVisit, type TempleVisit, type VisitState } from "../store/templeVisit";

export function useVisit(): TempleVisit {
  return getTempleVisit(useRuntime());
}

export function useVisitState<Name extends keyof VisitState>(name: Name): VisitState[Name] {
  return useStore(useVisit().store, (state) => state[name]);
}
