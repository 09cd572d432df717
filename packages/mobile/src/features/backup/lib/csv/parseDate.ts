import { formatIsoDate, getDaysInMonth, type IsoDate } from "@pinegate/calendar/civilDate";

import type { DateOrder } from "../parsedFile";

export const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.年년] ?(\d{1,2})[-/.月월] ?(\d{1,2})[.日일]?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** The month's name is in the first group or the third. */
const MONTH_NAME_PATTERN =
  /^(?:([a-z]{3,})[-/. ]+)?(\d{1,2})(?:st|nd|rd|th)?(?:[-/. ]+([a-z]{3,}))?[-/., ]+(\d{4}|\d\d)$/;

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const YEAR_RANGE = { min: 1900, max: 2199 };
const BUDDHIST_ERA_OFFSET = 543;
const TWO_DIGIT_YEAR_PIVOT = 70;

function toGregorianYear(year: number): number {
  if (year < 100) return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
  return year > YEAR_RANGE.max ? year - BUDDHIST_ERA_OFFSET : year;
}

function buildDate(writtenYear: number, month: number, day: number): IsoDate | null {
  const year = toGregorianYear(writtenYear);
  if (year < YEAR_RANGE.min || year > YEAR_RANGE.max || month < 1 || month > 12) return null;
  return day >= 1 && day <= getDaysInMonth(year, month)
    ? formatIsoDate({ year, month, day })
    : null;
}

/** `dateOrder` applies only to numeric dates that end with the year. */
export function parseDate(text: string, dateOrder: DateOrder): IsoDate | null {
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const [month, day] = dateOrder === "monthFirst" ? [first, second] : [second, first];
    return buildDate(Number(year), Number(month), Number(day));
  }

  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const [, nameBeforeDay, day, nameAfterDay, year] = MONTH_NAME_PATTERN.exec(text) ?? [];
  const monthName = nameBeforeDay ?? nameAfterDay;
  if (!monthName) return null;
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  return buildDate(Number(year), month, Number(day));
}
