import { getItem } from "../getItem";
import { EPOCH_JULIAN_DAY } from "../julianDay";
import { createRange } from "../math";
import { memoize } from "../memoize";

export type Month = {
  /** The Gregorian year in which most of the lunar year falls. */
  year: number;
  number: number;
  isLeap: boolean;
  /** Julian day numbers of the month's first and last civil days. */
  firstDay: number;
  lastDay: number;
  /** The day number of each civil day. Tibetan and Sri Lankan months skip and repeat some. */
  days: readonly number[];
};

export type MonthName = Pick<Month, "year" | "number" | "isLeap">;

export type Calendar = {
  getMonths: (year: number) => readonly Month[];
  findMonth: (julianDay: number) => Month;
};

const DAYS_PER_YEAR = 365.2425;

/** Returns 1 to `length`, the days of a month that skips and repeats no number. */
export const getConsecutiveDays = memoize((length: number) => createRange(1, length));

export function createMonth(
  { year, number, isLeap }: MonthName,
  firstDay: number,
  days: readonly number[],
): Month {
  return { year, number, isLeap, firstDay, lastDay: firstDay + days.length - 1, days };
}

/** Wraps an engine, so that each year is computed on first use and only once. */
export function createCalendar(computeMonths: (year: number) => Month[]): Calendar {
  const getMonths = memoize(computeMonths);
  let cachedMonth: Month | undefined;

  function searchYear(year: number, julianDay: number): Month {
    const months = getMonths(year);
    if (julianDay < getItem(months, 0).firstDay) return searchYear(year - 1, julianDay);
    return months.find((month) => julianDay <= month.lastDay) ?? searchYear(year + 1, julianDay);
  }

  function findMonth(julianDay: number): Month {
    // Callers mostly convert consecutive days, so the previous result usually still applies.
    if (!cachedMonth || julianDay < cachedMonth.firstDay || julianDay > cachedMonth.lastDay) {
      const estimatedYear = 1970 + Math.floor((julianDay - EPOCH_JULIAN_DAY) / DAYS_PER_YEAR);
      cachedMonth = searchYear(estimatedYear, julianDay);
    }
    return cachedMonth;
  }

  return { getMonths, findMonth };
}
