import type { AudioDriver, AudioMode } from "./audioDriver";

const USAGES_BY_PRIORITY = [
  "meditation",
  "privateListening",
  "mixingBell",
  "instrument",
  "temple",
] as const;
export type AudioUsage = (typeof USAGES_BY_PRIORITY)[number];

const BACKGROUND_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
};

const MODES: Record<AudioUsage, AudioMode> = {
  meditation: BACKGROUND_MODE,
  privateListening: BACKGROUND_MODE,
  mixingBell: {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  },
  instrument: {
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: "mixWithOthers",
  },
  temple: {
    playsInSilentMode: false,
    shouldPlayInBackground: false,
    interruptionMode: "mixWithOthers",
  },
};

export type AudioModeManager = ReturnType<typeof createAudioModeManager>;

/** The audio mode is global, so it follows the highest-priority usage that holds a lease. */
export function createAudioModeManager(driver: AudioDriver) {
  const leases = new Set<{ usage: AudioUsage }>();
  const listeners = new Set<() => void>();
  let appliedMode: AudioMode | null = null;
  let pendingUpdate = Promise.resolve();

  function getActiveUsage(): AudioUsage {
    const leasedUsages = [...leases].map((lease) => lease.usage);
    return USAGES_BY_PRIORITY.find((usage) => leasedUsages.includes(usage)) ?? "temple";
  }

  async function applyMode(): Promise<void> {
    const mode = MODES[getActiveUsage()];
    if (mode === appliedMode) return;
    try {
      await driver.setMode(mode);
      appliedMode = mode;
    } catch {
      // The system can reject a change during a call. The next playback retries it.
      appliedMode = null;
    }
  }

  /** Resolves once the driver has the mode of the active usage. Call it before each playback. */
  function synchronizeMode(): Promise<void> {
    pendingUpdate = pendingUpdate.then(applyMode);
    return pendingUpdate;
  }

  function handleLeaseChange(): void {
    void synchronizeMode();
    listeners.forEach((listener) => listener());
  }

  /** Returns the function that releases the lease. */
  function acquireLease(usage: AudioUsage): () => void {
    const lease = { usage };
    leases.add(lease);
    handleLeaseChange();
    return () => {
      if (leases.delete(lease)) handleLeaseChange();
    };
  }

  return {
    acquireLease,
    getActiveUsage,
    synchronizeMode,
    addLeaseListener: (listener: () => void) => void listeners.add(listener),
  };
}
