import { useStore } from "zustand";

import type { DocumentDefinition } from "@/store/storedDocument";

import { useRuntime } from "./useRuntime";

export function useDocument<Value>(definition: DocumentDefinition<Value>) {
  const { store, update } = useRuntime().getDocument(definition);
  const { value, isLoaded } = useStore(store);
  return { value, isLoaded, update };
}
