import type { BackgroundPlayer } from "./audioDriver";
import type { AudioModeManager } from "./audioModeManager";
import type { ChantPlayer } from "./chantPlayer";
import {
  createMonitoredPlayer,
  type MonitoredStatus,
  type PlayerFactory,
} from "./createMonitoredPlayer";

export type MeditationOptions = {
  lockScreenTitle: string;
  startSec?: number;
  onStatus: (status: MonitoredStatus) => void;
};

/** Plays with the screen locked and the phone silenced. Calls after `release` do nothing. */
export type MeditationPlayer = {
  resume: () => void;
  pause: () => void;
  /** Ignored while an earlier seek is in progress. */
  seekTo: (positionSec: number) => void;
  setMuted: (isMuted: boolean) => void;
  release: () => void;
};

/** Creates a player and starts it. */
export function createMeditationPlayer(
  createPlayer: PlayerFactory,
  modeManager: AudioModeManager,
  chant: ChantPlayer,
  { lockScreenTitle, startSec = 0, onStatus }: MeditationOptions,
): MeditationPlayer {
  let shouldPlay = true;
  let isSeeking = false;
  let isPausedBySystem = false;
  let activePlayer: BackgroundPlayer | null = createMonitoredPlayer(createPlayer, (status) => {
    isPausedBySystem = status.isPausedBySystem;
    onStatus(status);
  });
  const releaseLease = modeManager.acquireLease("meditation");

  async function seekTo(positionSec: number): Promise<void> {
    if (isSeeking) return;
    isSeeking = true;
    // The next status event reports the real position, so the caller can seek again.
    await activePlayer?.seekTo(positionSec).catch(() => undefined);
    isSeeking = false;
  }

  async function preparePlayer(): Promise<void> {
    await modeManager.synchronizeMode();
    activePlayer?.setLockScreen({ title: lockScreenTitle });
    if (startSec > 0) await seekTo(startSec);
  }

  const preparation = preparePlayer();

  async function startPlayback(): Promise<void> {
    shouldPlay = true;
    await Promise.all([preparation, modeManager.synchronizeMode()]);
    if (shouldPlay) activePlayer?.play();
  }

  void startPlayback();

  return {
    resume: () => void startPlayback(),
    pause() {
      shouldPlay = false;
      activePlayer?.pause();
    },
    seekTo: (positionSec) => void seekTo(positionSec),
    setMuted: (isMuted) => activePlayer?.setVolume(isMuted ? 0 : 1),
    release() {
      activePlayer?.release();
      activePlayer = null;
      // If headphones were unplugged, the chant would resume on the loudspeaker.
      if (isPausedBySystem) chant.preventResume();
      releaseLease();
    },
  };
}
