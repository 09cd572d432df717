import { isIsoDate } from "@pinegate/calendar/civilDate";
import * as v from "valibot";

import { PRACTICE_TYPES, type PracticeSession } from "@/lib/practice/practiceSession";

// Tuples take about half the space of objects.
export const sessionRowSchema = v.strictTuple([
  v.string(),
  v.picklist(PRACTICE_TYPES),
  v.string(),
  v.string(),
  v.custom<string>(isIsoDate),
  v.nullable(v.number()),
  v.nullable(v.number()),
  v.number(),
  v.nullable(v.string()),
  v.nullable(v.string()),
]);

type SessionRow = v.InferOutput<typeof sessionRowSchema>;

export function encodeSession(session: PracticeSession): SessionRow {
  const { id, type, startedAt, endedAt, localDate, count, goal, durationSec, phraseId, note } =
    session;
  return [id, type, startedAt, endedAt, localDate, count, goal, durationSec, phraseId, note];
}

export function decodeSession(row: SessionRow): PracticeSession {
  const [id, type, startedAt, endedAt, localDate, count, goal, durationSec, phraseId, note] = row;
  return { id, type, startedAt, endedAt, localDate, count, goal, durationSec, phraseId, note };
}
