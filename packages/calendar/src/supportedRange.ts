import { isIsoDate, toDayNumber, type IsoDate } from "./civilDate";
import { EPOCH_JULIAN_DAY } from "./julianDay";

/** After 2050 some new moons fall too close to midnight to predict their day. */
export const SUPPORTED_RANGE = { from: "2000-01-01", to: "2050-12-31" } as const;

const FIRST_DAY_NUMBER = toDayNumber(SUPPORTED_RANGE.from);
const LAST_DAY_NUMBER = toDayNumber(SUPPORTED_RANGE.to);

export function isSupportedDate(date: IsoDate): boolean {
  return isIsoDate(date) && date >= SUPPORTED_RANGE.from && date <= SUPPORTED_RANGE.to;
}

export function clampToSupportedRange(date: IsoDate): IsoDate {
  if (date < SUPPORTED_RANGE.from) return SUPPORTED_RANGE.from;
  return date > SUPPORTED_RANGE.to ? SUPPORTED_RANGE.to : date;
}

/** Throws a RangeError if `date` is malformed or outside SUPPORTED_RANGE. */
export function toSupportedJulianDay(date: IsoDate): number {
  const dayNumber = toDayNumber(date);
  if (dayNumber < FIRST_DAY_NUMBER || dayNumber > LAST_DAY_NUMBER) {
    const { from, to } = SUPPORTED_RANGE;
    throw new RangeError(`date must be in the range ${from} to ${to}, received "${date}"`);
  }
  return dayNumber + EPOCH_JULIAN_DAY;
}
