import { randomUUID } from "node:crypto";

import type { Services } from "@/services/services";
import { createAppRuntime } from "@/store/appRuntime";

import { createFakeStorage } from "./fakeStorage";

/** Pass the services that the test uses. Reusing `storage` simulates a restart. */
export function createTestRuntime(services: Partial<Services> = {}) {
  return createAppRuntime({
    storage: createFakeStorage(),
    createId: randomUUID,
    ...services,
  } as Services);
}
