import { randomUUID } from "expo-crypto";

import { createAudioService } from "./audio/audioService";
import { createDeviceAudioDriver } from "./audio/createDeviceAudioDriver";
import { createDeviceFiles } from "./files/createDeviceFiles";
import { createDeviceHaptics } from "./haptics/createDeviceHaptics";
import { createDeviceNotifier } from "./notifier/createDeviceNotifier";
import type { Services } from "./services";
import { createDeviceStorage } from "./storage/createDeviceStorage";

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    audio: createAudioService(createDeviceAudioDriver()),
    haptics: createDeviceHaptics(),
    notifier: createDeviceNotifier(),
    files: createDeviceFiles(),
    createId: randomUUID,
  };
}
