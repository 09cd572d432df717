import { getItem } from "../getItem";
import { mod } from "../math";
import { onLunarDay } from "../observances/dateRules";
import type { CalendarDay } from "./calendarDay";

export type Era = { id: "buddhist" | "myanmar" | "tibetan" | "heisei" | "reiwa"; year: number };

/** How one tradition writes its dates and counts its years. */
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

/** Returns the name at `index` in a list separated by spaces. */
export function pickName(names: string, index: number): string {
  return getItem(names.split(" "), index);
}

/** Writes `value` with `digits`, which lists a script's zero to nine. */
export function formatDigits(value: number, digits: string): string {
  return String(value).replace(/\d/g, (digit) => getItem(digits, Number(digit)));
}

/** Returns the Gregorian year in which a year that turns on `turningDay` last began. */
export function getStartYear(
  { julianDay, gregorianYear }: CalendarDay,
  turningDay: number,
): number {
  return julianDay >= turningDay ? gregorianYear : gregorianYear - 1;
}

/** Returns the Buddhist Era where it turns on a lunar date near Vesak. */
export function getBuddhistYear(day: CalendarDay, turnMonth: number, turnDay: number): number {
  const { julianDay } = onLunarDay(turnMonth, turnDay)(day.calendar, day.gregorianYear);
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
