import { getPracticeDate, type PracticeSession } from "./practiceSession";

export type CountedSession = PracticeSession & { count: number };

/** What is being counted. A null `goal` is unlimited. */
export type CounterOptions = Pick<PracticeSession, "type" | "goal" | "phraseId">;

export function createCountedSession(
  fields: CounterOptions & { id: string },
  startMs: number,
  dayEndHour: number,
): CountedSession {
  const startedAt = new Date(startMs).toISOString();
  const localDate = getPracticeDate(startMs, dayEndHour);
  return {
    ...fields,
    startedAt,
    endedAt: startedAt,
    localDate,
    count: 0,
    durationSec: 0,
    note: null,
  };
}

export function addToSession(
  session: CountedSession,
  addedCount: number,
  nowMs: number,
): CountedSession {
  // The device clock can move backwards, and durationSec must not.
  const endMs = Math.max(nowMs, Date.parse(session.endedAt));
  return {
    ...session,
    count: session.count + addedCount,
    endedAt: new Date(endMs).toISOString(),
    durationSec: Math.floor((endMs - Date.parse(session.startedAt)) / 1000),
  };
}

export function getIdleMs(session: CountedSession, nowMs: number): number {
  return nowMs - Date.parse(session.endedAt);
}
