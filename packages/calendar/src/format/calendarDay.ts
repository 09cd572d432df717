import { parseIsoDate, type IsoDate } from "../civilDate";
import type { Calendar, Month } from "../engines/calendar";
import { getCalendar } from "../engines/getCalendar";
import { getItem } from "../getItem";
import { toSupportedJulianDay } from "../supportedRange";
import type { TraditionId } from "../traditions";

/** The input of every date formatter. */
export type CalendarDay = {
  calendar: Calendar;
  julianDay: number;
  gregorianYear: number;
  month: Month;
  day: number;
  isWaxing: boolean;
  /** 1 to 15, counted within the waxing or the waning half. */
  fortnightDay: number;
};

export function getCalendarDay(traditionId: TraditionId, date: IsoDate): CalendarDay {
  const julianDay = toSupportedJulianDay(date);
  const calendar = getCalendar(traditionId);
  const month = calendar.findMonth(julianDay);
  const day = getItem(month.days, julianDay - month.firstDay);
  const isWaxing = day <= 15;
  const fortnightDay = isWaxing ? day : day - 15;
  const gregorianYear = parseIsoDate(date).year;
  return { calendar, julianDay, gregorianYear, month, day, isWaxing, fortnightDay };
}

/** Returns whether `julianDay` is the first of two civil days that share a day number. */
export function isExtraDay({ julianDay, month, day }: CalendarDay): boolean {
  return month.days[julianDay - month.firstDay + 1] === day;
}
