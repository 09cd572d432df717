import {
  lunarDate,
  observancesBetween,
  SUPPORTED_RANGE,
  type Observance,
  type TraditionId,
} from "../src";
import { fromDayNumber, toDayNumber, type IsoDate } from "../src/civilDate";
import { createRange } from "../src/math";

export const ALL_DATES = createRange(
  toDayNumber(SUPPORTED_RANGE.from),
  toDayNumber(SUPPORTED_RANGE.to),
).map(fromDayNumber);

/** Returns "4/8" for month 4, day 8, and "L4/8" in a leap month. */
export function formatMonthAndDay(traditionId: TraditionId, date: IsoDate): string {
  const { month, leapMonth, day } = lunarDate(traditionId, date);
  return `${leapMonth ? "L" : ""}${month}/${day}`;
}

export function listIds(traditionId: TraditionId, date: IsoDate): string[] {
  return observancesBetween(traditionId, date, date).map(({ id }) => id);
}

export function listAllObservances(traditionId: TraditionId): Observance[] {
  return observancesBetween(traditionId, SUPPORTED_RANGE.from, SUPPORTED_RANGE.to);
}

/** Returns the first observance with `id` in Gregorian `year`. */
export function findObservance(traditionId: TraditionId, id: string, year: number): Observance {
  const observances = observancesBetween(traditionId, `${year}-01-01`, `${year}-12-31`);
  const observance = observances.find((candidate) => candidate.id === id);
  if (!observance) throw new Error(`${traditionId} has no observance "${id}" in ${year}`);
  return observance;
}
