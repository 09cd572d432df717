import { randomUUID } from "node:crypto";

import type { PracticeSession } from "@/lib/practice/practiceSession";

export function buildSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  const localDate = overrides.localDate ?? "2027-01-08";
  return {
    id: randomUUID(),
    type: "mala",
    startedAt: `${localDate}T06:00:00.000Z`,
    endedAt: `${localDate}T06:05:00.000Z`,
    localDate,
    count: 108,
    goal: 108,
    durationSec: 300,
    phraseId: null,
    note: null,
    ...overrides,
  };
}
