import { mod } from "./math";

/** A Gregorian date as `YYYY-MM-DD`. It has no time zone, so never read it with a local `Date`. */
export type IsoDate = string;

export type DateParts = { year: number; month: number; day: number };

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
/** Matches the valid dates other than a 31st or a leap day, which take the slower full check. */
const COMMON_DAY_PATTERN = /^\d\d\d\d-(?!02-29|02-30)(?:0[1-9]|1[0-2])-(?:[12]\d|0[1-9]|30)$/;
const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

export function getDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MS_PER_DAY;
}

function matchIsoDate(text: string): DateParts | null {
  const match = ISO_DATE_PATTERN.exec(text);
  if (!match) return null;
  const year = Number(match[1]);
  const month = Number(match[2]);
  const day = Number(match[3]);
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
  return isValid ? { year, month, day } : null;
}

export function isIsoDate(value: unknown): value is IsoDate {
  return typeof value === "string" && matchIsoDate(value) !== null;
}

function createInvalidDateError(date: string): RangeError {
  return new RangeError(`date must be a valid YYYY-MM-DD string, received "${date}"`);
}

export function parseIsoDate(date: IsoDate): DateParts {
  const parts = matchIsoDate(date);
  if (!parts) throw createInvalidDateError(date);
  return parts;
}

export function formatIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

export function countDaysSinceEpoch(year: number, month: number, day: number): number {
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

/** Returns the count of days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  if (!COMMON_DAY_PATTERN.test(date) && !isIsoDate(date)) throw createInvalidDateError(date);
  // The language defines a date-only ISO string as midnight UTC in every time zone.
  return Math.floor(Date.parse(date) / MS_PER_DAY);
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return mod(toDayNumber(date) + EPOCH_WEEKDAY, 7);
}

/** Returns the date of `epochMs` in the device's time zone. */
export function getLocalDate(epochMs: number): IsoDate {
  const instant = new Date(epochMs);
  return formatIsoDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** Returns the instant of a wall-clock time on `date` in the device's time zone. */
export function getLocalEpochMs(date: IsoDate, hour: number, minute: number): number {
  const { year, month, day } = parseIsoDate(date);
  return new Date(year, month - 1, day, hour, minute).getTime();
}
