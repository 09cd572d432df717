import type { Track } from "./playlist";
import type { NarrationId, SoundId } from "./sounds";

export type AudioMode = {
  playsInSilentMode: boolean;
  shouldPlayInBackground: boolean;
  interruptionMode: "mixWithOthers" | "doNotMix";
};

export type PlaybackState = "loading" | "playing" | "paused" | "finished" | "failed";
export type PlaybackStatus = { state: PlaybackState; positionSec: number };

/** Called every `STATUS_INTERVAL_MS` of playback, even where JavaScript timers are suspended. */
export type StatusListener = (status: PlaybackStatus) => void;
export const STATUS_INTERVAL_MS = 500;

export type LockScreenInfo = { title: string };

export type Player = {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => Promise<void>;
  setVolume: (volume: number) => void;
  /** Stops playback and status events. The player cannot be used afterwards. */
  release: () => void;
};

export type BackgroundPlayer = Player & {
  /** Android stops background playback after about three minutes unless this is set. */
  setLockScreen: (info: LockScreenInfo | null) => void;
};

export type StreamId = "chant" | NarrationId;
type StreamSource = { id: StreamId } | { uri: string };

/** Adapts the platform's players. Playback policy is in `createAudioService`. */
export type AudioDriver = {
  setMode: (mode: AudioMode) => Promise<void>;
  /** The system media volume from 0 to 1, or null where it cannot be read. */
  getMediaVolume: () => number | null;
  createSoundPlayer: (soundId: SoundId, onStatus: StatusListener) => Player;
  createStreamPlayer: (
    source: StreamSource,
    options: { isLooping: boolean },
    onStatus: StatusListener,
  ) => BackgroundPlayer;
  /** Loops one minute of wooden fish strikes. */
  createRhythmPlayer: (bpm: number, onStatus: StatusListener) => Promise<Player>;
  /** Positions are measured from the start of the first track. */
  createPlaylistPlayer: (tracks: readonly Track[], onStatus: StatusListener) => BackgroundPlayer;
};
