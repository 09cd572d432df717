import { randomUUID } from "expo-crypto";

import { createAudioService } from "./audio/audioService";
import { createDeviceAudioDriver } from "./audio/createDeviceAudioDriver";
import { createDeviceFileStore } from "./file-store/createDeviceFileStore";
import { createDeviceFiles } from "./files/createDeviceFiles";
import { createDeviceHaptics } from "./haptics/createDeviceHaptics";
import { createDeviceNetworkMonitor } from "./network/createDeviceNetworkMonitor";
import { createDeviceNotifier } from "./notifier/createDeviceNotifier";
import { createDailyIdProvider } from "./presence/createDailyIdProvider";
import { createHttpPresenceClient } from "./presence/createHttpPresenceClient";
import type { Services } from "./services";
import { createDeviceSharing } from "./sharing/createDeviceSharing";
import { createDeviceStorage } from "./storage/createDeviceStorage";
import { createBundledTextFiles } from "./text-files/createBundledTextFiles";

export function createDeviceServices(): Services {
  const storage = createDeviceStorage();
  const presenceUrl = process.env.EXPO_PUBLIC_PRESENCE_URL;
  return {
    audio: createAudioService(createDeviceAudioDriver()),
    storage,
    haptics: createDeviceHaptics(),
    notifier: createDeviceNotifier(),
    files: createDeviceFiles(),
    fileStore: createDeviceFileStore(),
    textFiles: createBundledTextFiles(),
    sharing: createDeviceSharing(),
    presence: presenceUrl
      ? createHttpPresenceClient(presenceUrl, createDailyIdProvider(storage, randomUUID))
      : null,
    billing: null,
    network: createDeviceNetworkMonitor(),
    createId: randomUUID,
  };
}
