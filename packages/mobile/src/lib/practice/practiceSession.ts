import { addDays, getLocalDate, type IsoDate } from "@pinegate/calendar/civilDate";

export const PRACTICE_TYPES = ["bow", "mala", "moktak", "meditation", "guided"] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];

export const MAX_NOTE_LENGTH = 20_000;

export type PracticeSession = {
  id: string;
  type: PracticeType;
  /** ISO 8601 instants in the form of `Date.prototype.toISOString`. */
  startedAt: string;
  endedAt: string;
  localDate: IsoDate;
  count: number | null;
  goal: number | null;
  durationSec: number;
  phraseId: string | null;
  note: string | null;
};

/** Counted types are measured in repetitions, and the others in time. */
export function isCountedType(type: PracticeType): boolean {
  return type === "bow" || type === "mala" || type === "moktak";
}

/** Returns the date that practice at `epochMs` belongs to when days end at `dayEndHour`. */
export function getPracticeDate(epochMs: number, dayEndHour: number): IsoDate {
  const date = getLocalDate(epochMs);
  return new Date(epochMs).getHours() < dayEndHour ? addDays(date, -1) : date;
}
