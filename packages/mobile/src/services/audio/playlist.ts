import { SOUND_DURATIONS_SEC, type BellSound, type BellSoundId } from "./sounds";

export const SILENCE_DURATIONS_SEC = [60, 10, 1] as const;

export type Track =
  | { kind: "silence"; durationSec: (typeof SILENCE_DURATIONS_SEC)[number] }
  /** One strike, padded with silence to exactly 60 s. */
  | { kind: "bellMinute"; soundId: BellSound }
  | { kind: "bell"; soundId: BellSoundId };

export function getTrackDurationSec(track: Track): number {
  if (track.kind === "silence") return track.durationSec;
  return track.kind === "bellMinute" ? 60 : SOUND_DURATIONS_SEC[track.soundId];
}

/** Returns the start of each track, followed by the end of the last one. */
export function getTrackOffsetsSec(tracks: readonly Track[]): number[] {
  let offsetSec = 0;
  return [0, ...tracks.map((track) => (offsetSec += getTrackDurationSec(track)))];
}
