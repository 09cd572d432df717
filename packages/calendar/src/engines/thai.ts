// The Suriyayatra count of Thailand, Laos and Cambodia. Lunar year Y opens late in year Y - 1.
import { getJulianDay } from "../julianDay";
import { memoize } from "../memoize";
import { createCalendar, type Calendar } from "./calendar";
import { layOutCountedMonths } from "./countedMonths";

/** The Gregorian year in which year 0 of the Chulasakarat era began. */
export const CHULASAKARAT_EPOCH_YEAR = 638;

const CHULASAKARAT_EPOCH_DAY = 1_954_167;
const ANCHOR_YEAR = 2000;

/** Returns the traditional quantities at the solar new year. */
const getYearValues = memoize((year: number) => {
  // In 800ths of a day since the era began.
  const elapsedTime = 292207 * (year - CHULASAKARAT_EPOCH_YEAR) + 373;
  const horakhun = Math.floor(elapsedTime / 800) + 1;
  const kammacapon = 800 - (elapsedTime % 800);
  const avoman = (11 * horakhun + 650) % 692;
  const tithi = (Math.floor((11 * horakhun + 650) / 692) + horakhun) % 30;
  return { elapsedTime, horakhun, kammacapon, avoman, tithi };
});

export function hasLeapMonth(year: number): boolean {
  const { tithi } = getYearValues(year);
  const nextTithi = getYearValues(year + 1).tithi;
  if (tithi === 24 && nextTithi === 6) return true;
  if (tithi === 25 && nextTithi === 5) return false;
  return tithi >= 25 || tithi <= 5;
}

function isLeapDayDue(year: number): boolean {
  const { kammacapon, avoman } = getYearValues(year);
  if (avoman === 137 && getYearValues(year + 1).avoman === 0) return false;
  return avoman <= (kammacapon <= 207 ? 126 : 137);
}

/** A year never has both, so a leap day due in a leap-month year passes to the next. */
function hasCalculatedLeapDay(year: number): boolean {
  if (hasLeapMonth(year)) return false;
  return isLeapDayDue(year) || (hasLeapMonth(year - 1) && isLeapDayDue(year - 1));
}

/** Returns the first day of the Khmer New Year, on which the animal year turns. */
export function getMohaSongkranDay(year: number): number {
  return CHULASAKARAT_EPOCH_DAY + Math.floor((getYearValues(year).elapsedTime - 1732) / 800) + 1;
}

/** Returns the last day of the Khmer New Year, on which the era year turns. */
export function getLoengSakDay(year: number): number {
  return CHULASAKARAT_EPOCH_DAY + getYearValues(year).horakhun;
}

export function createThaiCalendar(leapDayOverrides: Record<number, boolean>): Calendar {
  function hasLeapDay(year: number): boolean {
    return leapDayOverrides[year] ?? hasCalculatedLeapDay(year);
  }

  function getYearLength(year: number): number {
    if (hasLeapMonth(year)) return 384;
    return hasLeapDay(year) ? 355 : 354;
  }

  function getFirstDay(year: number): number {
    if (year > ANCHOR_YEAR) return getFirstDay(year - 1) + getYearLength(year - 1);
    if (year < ANCHOR_YEAR) return getFirstDay(year + 1) - getYearLength(year);
    return getJulianDay(ANCHOR_YEAR - 1, 12, 8);
  }

  return createCalendar((year) =>
    layOutCountedMonths({
      year,
      firstDay: getFirstDay(year),
      doubledMonth: hasLeapMonth(year) ? { number: 8, leap: "second" } : null,
      leapDayMonth: hasLeapDay(year) ? 7 : null,
    }),
  );
}
