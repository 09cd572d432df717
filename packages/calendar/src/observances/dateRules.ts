// Factories and combinators for the rules that compute a festival's date in a given year.
import type { Calendar, Month } from "../engines/calendar";
import { getSolarSector } from "../engines/chinese";
import { getItem } from "../getItem";
import { getJulianDay } from "../julianDay";
import type { ProclaimedDates } from "../proclamations";

/**
 * - `skipped-day`: the month lacks the day's number, so the observance is on the day before.
 * - `doubled-day`: two days share the number, and the observance is on the first.
 * - `proclaimed`: an authority moved the observance from its calculated date.
 */
export type Adjustment = "skipped-day" | "doubled-day" | "proclaimed";

export type Occurrence = {
  julianDay: number;
  /** Defaults to 1. */
  dayCount?: number;
  provisional?: boolean;
  adjustment?: Adjustment;
};

/** Returns null for a year without the festival. */
export type DateRule = (calendar: Calendar, year: number) => Occurrence | null;
export type YearlyRule = (calendar: Calendar, year: number) => Occurrence;

/** Selects one of two months that share a number. `regular` is the one that is not leap. */
type MonthChoice = "regular" | "first" | "last";

export function findLeapMonth(calendar: Calendar, year: number): Month | undefined {
  return calendar.getMonths(year).find((month) => month.isLeap);
}

/** Finds the civil day for `day`. A negative `day` counts from the end of `month`. */
export function resolveDay({ firstDay, lastDay, days }: Month, day: number): Occurrence {
  if (day < 0) return { julianDay: lastDay + 1 + day };
  const index = days.indexOf(day);
  if (index === -1) {
    const earlierDayCount = days.filter((number) => number < day).length;
    return { julianDay: firstDay + earlierDayCount - 1, adjustment: "skipped-day" };
  }
  const julianDay = firstDay + index;
  return days[index + 1] === day ? { julianDay, adjustment: "doubled-day" } : { julianDay };
}

export function defineLunarDay(
  monthNumber: number,
  day: number,
  choice: MonthChoice = "regular",
): YearlyRule {
  return (calendar, year) => {
    const candidates = calendar
      .getMonths(year)
      .filter((month) => month.number === monthNumber && !(choice === "regular" && month.isLeap));
    return resolveDay(getItem(candidates, choice === "last" ? candidates.length - 1 : 0), day);
  };
}

export function defineGregorianDay(month: number, day: number): YearlyRule {
  return (_calendar, year) => ({ julianDay: getJulianDay(year, month, day) });
}

/** The day of the equinox or solstice in Gregorian `month`. */
export function defineSolarTerm(month: number, utcOffsetHours: number): YearlyRule {
  return (_calendar, year) => {
    let julianDay = getJulianDay(year, month, 18);
    const sector = getSolarSector(julianDay, utcOffsetHours);
    while (getSolarSector(julianDay + 1, utcOffsetHours) === sector) julianDay++;
    return { julianDay };
  };
}

export function shiftDays(rule: YearlyRule, offsetDays: number): YearlyRule {
  return (calendar, year) => ({ julianDay: rule(calendar, year).julianDay + offsetDays });
}

export function spanDays(rule: YearlyRule, dayCount: number): YearlyRule {
  return (calendar, year) => ({ ...rule(calendar, year), dayCount });
}

export function markProvisional(
  rule: YearlyRule,
  isProvisionalYear: (calendar: Calendar, year: number) => boolean = () => true,
): YearlyRule {
  return (calendar, year) => ({
    ...rule(calendar, year),
    provisional: isProvisionalYear(calendar, year),
  });
}

export function applyProclamations(rule: YearlyRule, dates: ProclaimedDates): YearlyRule {
  return (calendar, year) => {
    const date = dates[year];
    if (!date) return rule(calendar, year);
    return { julianDay: getJulianDay(year, date.month, date.day), adjustment: "proclaimed" };
  };
}

/** Takes the regular month of a doubled pair provisionally, where custom is poorly attested. */
export function defineRegularDay(month: number, day: number): YearlyRule {
  return markProvisional(
    defineLunarDay(month, day),
    (calendar, year) => findLeapMonth(calendar, year)?.number === month,
  );
}
