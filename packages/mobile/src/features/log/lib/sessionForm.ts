import { getLocalEpochMs, type IsoDate, toDayNumber } from "@pinegate/calendar/civilDate";

import { type IntegerRange, parseIntegerInRange } from "@/lib/parseInteger";
import {
  isCountedType,
  type PracticeSession,
  type PracticeType,
} from "@/lib/practice/practiceSession";
import { MS_PER_DAY } from "@/lib/timeUnits";

import { MANUAL_ID_PREFIX } from "./hasKnownStartTime";

export const COUNT_RANGE: IntegerRange = { min: 1, max: 1_000_000 };
export const MINUTES_RANGE: IntegerRange = { min: 1, max: 1440 };

export type SessionForm = {
  type: PracticeType;
  localDate: IsoDate;
  countText: string;
  minutesText: string;
  phraseId: string | null;
  note: string;
};

export type SessionFormResult =
  | { session: PracticeSession }
  | { invalidFields: ("count" | "minutes")[] };

/** A new manual entry. Its placeholder start is noon on `localDate`, but never in the future. */
export function createBlankSession(
  uuid: string,
  localDate: IsoDate,
  nowMs: number,
): PracticeSession {
  const startedAt = new Date(Math.min(nowMs, getLocalEpochMs(localDate, 12, 0))).toISOString();
  return {
    id: MANUAL_ID_PREFIX + uuid,
    type: "mala",
    startedAt,
    endedAt: startedAt,
    localDate,
    count: null,
    goal: null,
    durationSec: 0,
    phraseId: null,
    note: null,
  };
}

export function createSessionForm(session: PracticeSession): SessionForm {
  return {
    type: session.type,
    localDate: session.localDate,
    countText: session.count === null ? "" : String(session.count),
    minutesText: session.durationSec === 0 ? "" : String(Math.floor(session.durationSec / 60)),
    phraseId: session.phraseId,
    note: session.note ?? "",
  };
}

function parseDurationSec(form: SessionForm, original: PracticeSession): number | null {
  if (form.minutesText.trim() === "") return isCountedType(form.type) ? 0 : null;
  // The form shows whole minutes, so an untouched field keeps the exact seconds.
  if (form.minutesText === createSessionForm(original).minutesText) return original.durationSec;
  const minutes = parseIntegerInRange(form.minutesText, MINUTES_RANGE);
  return minutes === null ? null : minutes * 60;
}

export function applySessionForm(form: SessionForm, original: PracticeSession): SessionFormResult {
  const count = isCountedType(form.type) ? parseIntegerInRange(form.countText, COUNT_RANGE) : null;
  const isCountInvalid = isCountedType(form.type) && count === null;
  const durationSec = parseDurationSec(form, original);
  if (durationSec === null)
    return { invalidFields: isCountInvalid ? ["count", "minutes"] : ["minutes"] };
  if (isCountInvalid) return { invalidFields: ["count"] };

  const offsetMs = (toDayNumber(form.localDate) - toDayNumber(original.localDate)) * MS_PER_DAY;
  const startMs = Date.parse(original.startedAt) + offsetMs;
  const endMs =
    durationSec === original.durationSec
      ? Date.parse(original.endedAt) + offsetMs
      : startMs + durationSec * 1000;
  return {
    session: {
      id: original.id,
      type: form.type,
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(endMs).toISOString(),
      localDate: form.localDate,
      count,
      goal: form.type === original.type ? original.goal : null,
      durationSec,
      phraseId: form.type === "mala" ? form.phraseId : null,
      note: form.note.trim() || null,
    },
  };
}
