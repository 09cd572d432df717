import type { IsoDate } from "../civilDate";
import type { TraditionId } from "../traditions";
import { getCalendarDay } from "./calendarDay";
import { getDateStyle } from "./getDateStyle";

type NativeDate = {
  /** Short enough for a cell of the month grid. */
  cell: string;
  /** With the era and the year's name. */
  full: string;
};

/** Formats the lunar date in the tradition's own style and script. */
export function formatNativeDate(traditionId: TraditionId, date: IsoDate): NativeDate {
  const { formatCell, formatFull } = getDateStyle(traditionId);
  const day = getCalendarDay(traditionId, date);
  return { cell: formatCell(day), full: formatFull(day) };
}

/** Names the lunar months of `from` and `to`, as a heading for the days between them. */
export function formatNativeMonths(traditionId: TraditionId, from: IsoDate, to: IsoDate): string {
  const { formatMonth } = getDateStyle(traditionId);
  const first = formatMonth(getCalendarDay(traditionId, from));
  const last = formatMonth(getCalendarDay(traditionId, to));
  return first === last ? first : `${first} – ${last}`;
}

/** Returns the BCP 47 tag of the language that native dates and names are written in. */
export function getNativeLanguageTag(traditionId: TraditionId): string {
  return getDateStyle(traditionId).languageTag;
}
