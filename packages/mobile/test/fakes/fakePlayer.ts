import type {
  AudioMode,
  BackgroundPlayer,
  LockScreenInfo,
  PlaybackState,
  StatusListener,
} from "@/services/audio/audioDriver";
import type { SoundId } from "@/services/audio/sounds";

export type FakeMedia = {
  name: string;
  durationSec: number;
  isLooping?: boolean;
  strikes?: { soundId: SoundId; atSec: number }[];
};

type PlayerHost = {
  device: {
    mode: AudioMode | null;
    playbackRate: number;
    statusIntervalMs: number;
    shouldDeliverStatus: () => boolean;
  };
  canPlay: (hasLockScreen: boolean) => boolean;
  onStrike: (soundId: SoundId, atMs: number) => void;
  onRelease: () => void;
};

export type FakePlayer = BackgroundPlayer & {
  name: string;
  state: {
    isPlaying: boolean;
    positionSec: number;
    volume: number;
    lockScreen: LockScreenInfo | null;
  };
};

/** One player of `createFakeAudioDriver`. Status events are asynchronous, like native ones. */
export function createFakePlayer(
  { name, durationSec, isLooping = false, strikes = [] }: FakeMedia,
  onStatus: StatusListener,
  host: PlayerHost,
): FakePlayer {
  const state: FakePlayer["state"] = {
    isPlaying: false,
    positionSec: 0,
    volume: 1,
    lockScreen: null,
  };
  let statusTimer: ReturnType<typeof setTimeout> | undefined;
  let updatedAtMs = Date.now();
  let isReleased = false;

  function advancePosition(): void {
    if (isReleased) throw new Error(`Player "${name}" was used after release`);
    const fromMs = updatedAtMs;
    updatedAtMs = Date.now();
    if (!state.isPlaying) return;

    const { playbackRate } = host.device;
    const fromSec = state.positionSec;
    const toSec = fromSec + ((updatedAtMs - fromMs) / 1000) * playbackRate;
    for (const { soundId, atSec } of strikes) {
      if (atSec < fromSec || atSec >= toSec || state.volume === 0) continue;
      host.onStrike(soundId, Math.round(fromMs + ((atSec - fromSec) * 1000) / playbackRate));
    }
    state.positionSec = isLooping ? toSec % durationSec : Math.min(toSec, durationSec);
  }

  function emitStatus(playbackState: PlaybackState): void {
    const status = { state: playbackState, positionSec: state.positionSec };
    void Promise.resolve().then(() => {
      if (!isReleased) onStatus(status);
    });
  }

  function stopPlayback(playbackState: PlaybackState): void {
    advancePosition();
    if (state.isPlaying) emitStatus(playbackState);
    state.isPlaying = false;
    clearTimeout(statusTimer);
  }

  function handleStatusTimer(): void {
    statusTimer = setTimeout(handleStatusTimer, host.device.statusIntervalMs);
    advancePosition();
    if (state.positionSec >= durationSec) stopPlayback("finished");
    else if (!host.canPlay(state.lockScreen !== null)) stopPlayback("paused");
    else if (host.device.shouldDeliverStatus()) emitStatus("playing");
  }

  return {
    name,
    state,
    play() {
      advancePosition();
      if (state.isPlaying || !host.canPlay(state.lockScreen !== null)) return;
      state.isPlaying = true;
      statusTimer = setTimeout(handleStatusTimer, host.device.statusIntervalMs);
      emitStatus("playing");
    },
    pause: () => stopPlayback("paused"),
    async seekTo(positionSec) {
      advancePosition();
      state.positionSec = positionSec;
    },
    setVolume(volume) {
      advancePosition();
      state.volume = volume;
    },
    setLockScreen(info) {
      if (info && host.device.mode?.interruptionMode !== "doNotMix") {
        throw new Error('Lock screen controls require interruptionMode "doNotMix"');
      }
      state.lockScreen = info;
    },
    release() {
      stopPlayback("paused");
      isReleased = true;
      host.onRelease();
    },
  };
}
