import type { IsoDate } from "./civilDate";
import { getCalendar } from "./engines/getCalendar";
import { toSupportedJulianDay } from "./supportedRange";
import type { TraditionId } from "./traditions";

export type LunarDate = {
  /** The Gregorian year in which most of the lunar year falls. It turns when month 1 opens. */
  year: number;
  /** 1 to 12, counted from the tradition's own first month. */
  month: number;
  leapMonth: boolean;
  /** 1 to 30. Theravada calendars write day 16 as the first of the waning moon. */
  day: number;
};

/** Throws a RangeError for an unknown tradition, a malformed date or an unsupported date. */
export function lunarDate(traditionId: TraditionId, isoDate: IsoDate): LunarDate {
  const julianDay = toSupportedJulianDay(isoDate);
  const { year, number, isLeap, firstDay, days } = getCalendar(traditionId).findMonth(julianDay);
  return { year, month: number, leapMonth: isLeap, day: days[julianDay - firstDay]! };
}
