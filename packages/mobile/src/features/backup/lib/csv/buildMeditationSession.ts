import { getPracticeDate, type PracticeSession } from "@/lib/practice/practiceSession";

type MeditationFields = Pick<PracticeSession, "id" | "durationSec" | "note"> & {
  startMs: number;
  endMs: number | null;
};

/** Falls back to the start plus the duration if `endMs` is null or precedes the start. */
export function getEndedAt(startMs: number, endMs: number | null, durationSec: number): string {
  const isEndValid = endMs !== null && endMs >= startMs;
  return new Date(isEndValid ? endMs : startMs + durationSec * 1000).toISOString();
}

export function buildMeditationSession(
  { id, startMs, endMs, durationSec, note }: MeditationFields,
  dayEndHour: number,
): PracticeSession {
  return {
    id,
    type: "meditation",
    startedAt: new Date(startMs).toISOString(),
    endedAt: getEndedAt(startMs, endMs, durationSec),
    localDate: getPracticeDate(startMs, dayEndHour),
    count: null,
    goal: null,
    durationSec,
    phraseId: null,
    note,
  };
}
