import type { IsoDate } from "@pinegate/calendar/civilDate";

import type { PracticeSession } from "@/lib/practice/practiceSession";
import type { PlaybackState, PlaybackStatus } from "@/services/audio/audioDriver";
import type { NarrationId } from "@/services/audio/sounds";

import { GUIDED_MEDITATIONS } from "../data/guidedMeditations";

export type GuidedPlayback = {
  sessionId: string;
  meditationId: NarrationId;
  startedAtMs: number;
  localDate: IsoDate;
  state: PlaybackState;
  /** There is no seeking, so this is also the time listened. */
  positionSec: number;
};

export function applyStatus(
  playback: GuidedPlayback,
  { state, positionSec }: PlaybackStatus,
): GuidedPlayback {
  const { durationSec } = GUIDED_MEDITATIONS[playback.meditationId];
  // A player that has failed or finished can report position 0.
  const furthestSec =
    state === "finished" ? durationSec : Math.max(playback.positionSec, positionSec);
  return { ...playback, state, positionSec: Math.min(furthestSec, durationSec) };
}

export function getPausedMs({ startedAtMs, positionSec }: GuidedPlayback, nowMs: number): number {
  return nowMs - startedAtMs - positionSec * 1000;
}

export function buildGuidedSession(playback: GuidedPlayback, nowMs: number): PracticeSession {
  return {
    id: playback.sessionId,
    type: "guided",
    startedAt: new Date(playback.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(playback.startedAtMs, nowMs)).toISOString(),
    localDate: playback.localDate,
    count: null,
    goal: null,
    durationSec: Math.floor(playback.positionSec),
    phraseId: null,
    note: null,
  };
}
