import {
  clampToSupportedRange,
  isSupportedDate,
  type Observance,
  observancesBetween,
  type TraditionId,
} from "@pinegate/calendar";
import { addDays, type IsoDate } from "@pinegate/calendar/civilDate";

/** Longer than any tradition's gap between observances. */
const SEARCH_DAY_COUNT = 120;

export function getObservancesOn(traditionId: TraditionId, date: IsoDate): Observance[] {
  return isSupportedDate(date) ? observancesBetween(traditionId, date, date) : [];
}

export function findNextObservanceDate(
  traditionId: TraditionId,
  today: IsoDate,
): IsoDate | undefined {
  const tomorrow = addDays(today, 1);
  if (!isSupportedDate(tomorrow)) return undefined;
  const lastDate = clampToSupportedRange(addDays(today, SEARCH_DAY_COUNT));
  return observancesBetween(traditionId, tomorrow, lastDate).find(
    ({ isContinuation }) => !isContinuation,
  )?.date;
}
