import type { IsoDate } from "@pinegate/calendar/civilDate";

import type { PracticeSession } from "@/lib/practice/practiceSession";

/** `dates` has each practice date once, in ascending order. */
export type SessionSummary = { dates: IsoDate[]; durationSec: number };

export function summarizeSessions(sessions: PracticeSession[]): SessionSummary {
  return {
    dates: [...new Set(sessions.map(({ localDate }) => localDate))].sort(),
    durationSec: sessions.reduce((sum, { durationSec }) => sum + durationSec, 0),
  };
}
