import { createStore, type StoreApi } from "zustand/vanilla";

import type { AudioDriver, BackgroundPlayer, PlaybackState } from "./audioDriver";
import type { AudioModeManager } from "./audioModeManager";
import { createMonitoredPlayer } from "./createMonitoredPlayer";

export type ChantRequest = {
  /** null plays the bundled chant. */
  uri: string | null;
  /** Set to ignore the silent switch and continue in the background. null is the ambient mode. */
  privateListening: { lockScreenTitle: string } | null;
};

/** "suspended" means that a higher-priority usage, such as a sit, holds the audio mode. */
type ChantState = PlaybackState | "off" | "suspended";

type ChantStatus = {
  state: ChantState;
  /** Outlives the player, so that the end of a sit does not undo a pause by unplugged headphones. */
  isPausedBySystem: boolean;
};

export type ChantPlayer = {
  store: StoreApi<ChantStatus>;
  /** Starts the loop, switches its source or mode, or resumes it after the system paused it. */
  play: (request: ChantRequest) => void;
  setGain: (gain: number) => void;
  /** Keeps a suspended chant from resuming until the next `play`. */
  preventResume: () => void;
  stop: () => void;
};

export function createChantPlayer(driver: AudioDriver, modeManager: AudioModeManager): ChantPlayer {
  const store = createStore<ChantStatus>(() => ({ state: "off", isPausedBySystem: false }));
  let request: ChantRequest | null = null;
  let player: BackgroundPlayer | null = null;
  let releaseLease: (() => void) | null = null;
  let lockScreenTitle: string | null = null;
  let gain = 0;

  function createPlayer({ uri }: ChantRequest): BackgroundPlayer {
    const source = uri === null ? { id: "chant" as const } : { uri };
    return createMonitoredPlayer(
      (onStatus) => driver.createStreamPlayer(source, { isLooping: true }, onStatus),
      ({ state, isPausedBySystem }) => store.setState({ state, isPausedBySystem }),
    );
  }

  function releasePlayer(state: ChantState): void {
    // Pausing is not enough: iOS restarts a paused player when the app returns to the foreground.
    player?.release();
    player = null;
    lockScreenTitle = null;
    store.setState({ state });
  }

  function isPreempted({ privateListening }: ChantRequest): boolean {
    return modeManager.getActiveUsage() !== (privateListening ? "privateListening" : "temple");
  }

  async function startPlayback(): Promise<void> {
    await modeManager.synchronizeMode();
    if (!request) return;
    if (isPreempted(request)) return releasePlayer("suspended");

    player ??= createPlayer(request);
    const title = request.privateListening?.lockScreenTitle ?? null;
    if (title !== lockScreenTitle) {
      player.setLockScreen(title === null ? null : { title });
      lockScreenTitle = title;
    }
    player.setVolume(gain);
    player.play();
  }

  function replaceRequest(nextRequest: ChantRequest | null): void {
    // The lease listener ignores the intermediate states while `request` is null.
    request = null;
    releaseLease?.();
    releaseLease = nextRequest?.privateListening
      ? modeManager.acquireLease("privateListening")
      : null;
    request = nextRequest;
  }

  modeManager.addLeaseListener(() => {
    if (!request) return;
    if (isPreempted(request)) releasePlayer("suspended");
    else if (!player && !store.getState().isPausedBySystem) void startPlayback();
  });

  return {
    store,
    play(nextRequest) {
      const needsNewPlayer =
        nextRequest.uri !== request?.uri || store.getState().state === "failed";
      if (needsNewPlayer) releasePlayer("loading");
      store.setState({ isPausedBySystem: false });
      replaceRequest(nextRequest);
      void startPlayback();
    },
    setGain(nextGain) {
      if (nextGain === gain) return;
      gain = nextGain;
      player?.setVolume(gain);
    },
    preventResume: () => store.setState({ isPausedBySystem: true }),
    stop() {
      releasePlayer("off");
      replaceRequest(null);
    },
  };
}
