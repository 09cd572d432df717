import type { BackgroundPlayer, PlaybackStatus, StatusListener } from "./audioDriver";
import type { AudioModeManager } from "./audioModeManager";
import type { ChantPlayer } from "./chantPlayer";

export type MeditationOptions = {
  lockScreenTitle: string;
  startSec?: number;
  onStatus: StatusListener;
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
  createPlayer: (onStatus: StatusListener) => BackgroundPlayer,
  modeManager: AudioModeManager,
  chant: ChantPlayer,
  { lockScreenTitle, startSec = 0, onStatus }: MeditationOptions,
): MeditationPlayer {
  let shouldPlay = true;
  let isSeeking = false;
  let wasPlaying = false;
  let isPausedBySystem = false;
  let activePlayer: BackgroundPlayer | null = createPlayer(handleStatus);
  const releaseLease = modeManager.acquireLease("meditation");

  function handleStatus(status: PlaybackStatus): void {
    if (status.state !== "paused") isPausedBySystem = false;
    else if (wasPlaying && shouldPlay) isPausedBySystem = true;
    wasPlaying = status.state === "playing";
    onStatus(status);
  }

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
