// Myanmar's count. A watat is a year with a leap month, and a big watat also has a leap day.
import { WASO_FULL_MOON_OFFSETS } from "../proclamations";
import { createCalendar, type Calendar, type Month } from "./calendar";
import { layOutCountedMonths } from "./countedMonths";

/** Myanmar year M begins in April of Gregorian year M + 638. */
export const MYANMAR_EPOCH_YEAR = 638;

const SOLAR_YEAR = 1577917828 / 4320000;
const LUNAR_MONTH = 1577917828 / 53433336;
const EPOCH = 1954168.050623;
const MONTHLY_EXCESS = SOLAR_YEAR / 12 - LUNAR_MONTH;
const COMMON_YEAR_DAYS = 354;
const NAYON = 3;
const WASO = 4;

function getExcessDays(myanmarYear: number): number {
  const excessDays = (SOLAR_YEAR * (myanmarYear + 3739)) % LUNAR_MONTH;
  return excessDays < 4 * MONTHLY_EXCESS ? excessDays + LUNAR_MONTH : excessDays;
}

export function isWatat(myanmarYear: number): boolean {
  return getExcessDays(myanmarYear) >= LUNAR_MONTH - 8 * MONTHLY_EXCESS;
}

function getSecondWasoFullMoon(watatYear: number): number {
  const time = SOLAR_YEAR * watatYear + EPOCH - getExcessDays(watatYear) + 4.5 * LUNAR_MONTH;
  return Math.floor(time) + (WASO_FULL_MOON_OFFSETS[watatYear] ?? 0);
}

function computeMonths(year: number): Month[] {
  const myanmarYear = year - MYANMAR_EPOCH_YEAR;
  let previousWatat = myanmarYear - 1;
  while (!isWatat(previousWatat)) previousWatat--;
  const previousFullMoon = getSecondWasoFullMoon(previousWatat);
  const isBigWatat =
    isWatat(myanmarYear) &&
    (getSecondWasoFullMoon(myanmarYear) - previousFullMoon) % COMMON_YEAR_DAYS === 31;

  return layOutCountedMonths({
    year,
    firstDay: previousFullMoon + COMMON_YEAR_DAYS * (myanmarYear - previousWatat) - 102,
    doubledMonth: isWatat(myanmarYear) ? { number: WASO, leap: "first" } : null,
    leapDayMonth: isBigWatat ? NAYON : null,
  });
}

/** Returns the day in April of Gregorian `year` on which the Myanmar year turns. */
export function getMyanmarNewYearDay(year: number): number {
  return Math.floor(SOLAR_YEAR * (year - MYANMAR_EPOCH_YEAR) + EPOCH + 0.5) + 1;
}

export function createBurmeseCalendar(): Calendar {
  return createCalendar(computeMonths);
}
