import { countDaysSinceEpoch, fromDayNumber, toDayNumber, type IsoDate } from "./civilDate";

/** The Julian day number of 1970-01-01. Every engine counts civil days as Julian day numbers. */
export const EPOCH_JULIAN_DAY = 2_440_588;

export function getJulianDay(year: number, month: number, day: number): number {
  return countDaysSinceEpoch(year, month, day) + EPOCH_JULIAN_DAY;
}

export function fromJulianDay(julianDay: number): IsoDate {
  return fromDayNumber(julianDay - EPOCH_JULIAN_DAY);
}

export function toJulianDay(date: IsoDate): number {
  return toDayNumber(date) + EPOCH_JULIAN_DAY;
}
