import { randomUUID } from "expo-crypto";

import { createDeviceHaptics } from "./haptics/createDeviceHaptics";
import type { Services } from "./services";
import { createDeviceStorage } from "./storage/createDeviceStorage";

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    haptics: createDeviceHaptics(),
    createId: randomUUID,
  };
}
