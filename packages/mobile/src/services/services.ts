import type { AudioService } from "./audio/audioService";
import type { BillingService } from "./billing/billingService";
import type { FileStore } from "./file-store/fileStore";
import type { Files } from "./files/files";
import type { Haptics } from "./haptics/haptics";
import type { NetworkMonitor } from "./network/networkMonitor";
import type { Notifier } from "./notifier/notifier";
import type { PresenceClient } from "./presence/presenceClient";
import type { Sharing } from "./sharing/sharing";
import type { KeyValueStorage } from "./storage/keyValueStorage";
import type { TextFiles } from "./text-files/textFiles";

/** Every external dependency of the app. An entry point passes them to `createAppRuntime`. */
export type Services = {
  storage: KeyValueStorage;
  audio: AudioService;
  haptics: Haptics;
  notifier: Notifier;
  files: Files;
  fileStore: FileStore;
  textFiles: TextFiles;
  sharing: Sharing;
  /** null when the build has no presence server URL. */
  presence: PresenceClient | null;
  /** null when the build has no store billing. */
  billing: BillingService | null;
  network: NetworkMonitor;
  createId: () => string;
};
