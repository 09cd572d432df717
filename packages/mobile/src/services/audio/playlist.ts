import { SOUND_DURATIONS_SEC, type BellSound, type BellSoundId } from "./sounds";

export const SILENCE_DURATIONS_SEC = [60, 10, 1] as const;

export type Track =
  | { kind: "silence"; durationSec: (typeof SILENCE_DURATIONS_SEC)[number] }
  /** One strike, padded with silence to exactly 60 s. */
  | { kind: "bellMinute"; soundId: BellSound }
  | { kind: "bell"; soundId: BellSoundId };

function getTrackDurationSec(track: Track): number {
  if (track.kind === "silence") return track.durationSec;
  return track.kind === "bellMinute" ? 60 : SOUND_DURATIONS_SEC[track.soundId];
}

export function getTrackStartsSec(tracks: readonly Track[]): number[] {
  const startsSec: number[] = [];
  let startSec = 0;
  for (const track of tracks) {
    startsSec.push(startSec);
    startSec += getTrackDurationSec(track);
  }
  return startsSec;
}

export function getPlaylistDurationSec(tracks: readonly Track[]): number {
  return tracks.reduce((sum, track) => sum + getTrackDurationSec(track), 0);
}
