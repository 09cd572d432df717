import { useStore } from "zustand";

import { useDocument } from "@/hooks/useDocument";
import { useRuntime } from "@/hooks/useRuntime";

import { getSitController } from "../store/sitController";
import { ACTIVE_SIT_DOCUMENT } from "../store/timerDocuments";

export function useSit() {
  const controller = getSitController(useRuntime());
  const sit = useDocument(ACTIVE_SIT_DOCUMENT).value;
  return { controller, sit, ...useStore(controller.store) };
}
