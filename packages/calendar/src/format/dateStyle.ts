import { getItem } from "../getItem";
import { mod } from "../math";
import { defineLunarDay } from "../observances/dateRules";
import type { CalendarDay } from "./calendarDay";

export type Era = { id: "buddhist" | "myanmar" | "tibetan" | "heisei" | "reiwa"; year: number };

/** One tradition's date formatters and year numbering. */
export type DateStyle = {
  /** BCP 47. */
  languageTag: string;
  formatCell: (day: CalendarDay) => string;
  formatMonth: (day: CalendarDay) => string;
  formatFull: (day: CalendarDay) => string;
  getEras?: (day: CalendarDay) => Era[];
  /** Returns the Gregorian year in which the current animal year began. */
  getZodiacYear?: (day: CalendarDay) => number;
};

/** Returns the entry at `index` of the space-separated `names`. */
export function getListedName(names: string, index: number): string {
  return getItem(names.split(" "), index);
}

/** Formats `value` with `digits`, which lists a script's zero to nine. */
export function formatDigits(value: number, digits: string): string {
  return String(value).replace(/\d/g, (digit) => getItem(digits, Number(digit)));
}

/** Returns the Gregorian year in which the current year began, given its start in `gregorianYear`. */
export function getStartYear(
  { julianDay, gregorianYear }: CalendarDay,
  newYearJulianDay: number,
): number {
  return julianDay >= newYearJulianDay ? gregorianYear : gregorianYear - 1;
}

/** Returns the year of a Buddhist Era that increments on `startDay` of lunar `startMonth`. */
export function getBuddhistYear(day: CalendarDay, startMonth: number, startDay: number): number {
  const { julianDay } = defineLunarDay(startMonth, startDay)(day.calendar, day.gregorianYear);
  return getStartYear(day, julianDay) + 544;
}

export function getStemIndex(year: number): number {
  return mod(year - 4, 10);
}

export function getElementIndex(year: number): number {
  return Math.floor(getStemIndex(year) / 2);
}

export function getAnimalIndex(year: number): number {
  return mod(year - 4, 12);
}
