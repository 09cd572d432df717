import { createContext, use } from "react";

import type { Services } from "@/services/services";
import type { AppRuntime } from "@/store/appRuntime";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
