import type { AudioService } from "@/services/audio/audioService";

import type { Bell } from "../../lib/bells";
import type { Sit } from "../../lib/sit";
import type { BellNotifications } from "./bellNotifications";

export type BellAudioOptions = {
  audio: AudioService;
  sit: Sit;
  bells: readonly Bell[];
  notifications: BellNotifications;
  /** A bell that is too near for a punctual notification. Audio must ring it or release it. */
  imminentBell: Bell | null;
  isRelaunch: boolean;
  onStatus: () => void;
};

/** The audio half of a running sit. Notifications ring each bell that it does not claim. */
export type BellAudio = {
  getState: () => "starting" | "playing" | "stopped";
  /** Asks the system to resume playback after an interruption. */
  recover?: () => void;
  release: () => void;
};
