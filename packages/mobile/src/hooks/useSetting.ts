import { useStore } from "zustand";

import type { Settings } from "@/store/settings";

import { useRuntime } from "./useRuntime";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settings.store, (state) => state.value[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime();
  return (changes) => void settings.update((current) => ({ ...current, ...changes }));
}
