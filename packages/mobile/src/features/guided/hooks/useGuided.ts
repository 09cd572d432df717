import { useStore } from "zustand";

import { useRuntime } from "@/hooks/useRuntime";

import { getGuidedController } from "../store/guidedController";

export function useGuided() {
  const controller = getGuidedController(useRuntime());
  return { controller, ...useStore(controller.store) };
}
