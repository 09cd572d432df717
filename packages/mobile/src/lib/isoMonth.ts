import { addDays, formatIsoDate, type IsoDate, parseIsoDate } from "@pinegate/calendar/civilDate";

/** A Gregorian month as `YYYY-MM`. */
export type IsoMonth = string;

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function addMonths(isoMonth: IsoMonth, monthCount: number): IsoMonth {
  const { year, month } = parseIsoDate(getFirstDate(isoMonth));
  const monthIndex = year * 12 + month - 1 + monthCount;
  return getIsoMonth(
    formatIsoDate({ year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1, day: 1 }),
  );
}

export function getLastDate(month: IsoMonth): IsoDate {
  return addDays(getFirstDate(addMonths(month, 1)), -1);
}
