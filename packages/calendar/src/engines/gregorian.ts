import { getDaysInMonth } from "../civilDate";
import { getJulianDay } from "../julianDay";
import { createRange } from "../math";
import { createCalendar, createMonth, getConsecutiveDays } from "./calendar";

/** Japan keeps its monthly days by Gregorian months. */
export const GREGORIAN_CALENDAR = createCalendar((year) =>
  createRange(1, 12).map((number) => {
    const days = getConsecutiveDays(getDaysInMonth(year, number));
    return createMonth({ year, number, isLeap: false }, getJulianDay(year, number, 1), days);
  }),
);
