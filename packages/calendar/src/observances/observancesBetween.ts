import { parseIsoDate, type IsoDate } from "../civilDate";
import { getCalendar } from "../engines/getCalendar";
import { fromJulianDay } from "../julianDay";
import { createRange } from "../math";
import { memoize } from "../memoize";
import { toSupportedJulianDay } from "../supportedRange";
import type { TraditionId } from "../traditions";
import { resolveDay, type Adjustment, type Occurrence } from "./dateRules";
import { getTable, type ObservanceAboutKey, type ObservanceNameKey } from "./getTable";
import type { DaySetId, ObservanceRow } from "./tableTypes";

/** `uposatha` is any recurring day of practice that is not an East Asian fast day. */
export type ObservanceKind = "uposatha" | "fast" | "festival";

export type Observance = {
  /** Unique among one tradition's observances on one date. */
  id: string;
  date: IsoDate;
  traditionId: TraditionId;
  kind: ObservanceKind;
  nameKey: ObservanceNameKey;
  aboutKey: ObservanceAboutKey;
  /** In the language of `getNativeLanguageTag`. */
  nativeName: string | null;
  /** The date is calculated, and an authority may announce another. */
  provisional: boolean;
  adjustment: Adjustment | null;
  /** True from the second day of a festival that lasts several. Such a day is in no day set. */
  isContinuation: boolean;
  daySetIds: DaySetId[];
};

type DatedRow = Occurrence & {
  row: ObservanceRow;
  kind: ObservanceKind;
  sets: readonly DaySetId[];
  isContinuation?: boolean;
};

function listFestivalDays(traditionId: TraditionId, year: number): DatedRow[] {
  return getTable(traditionId).festivals.flatMap((row) => {
    const occurrence = row.rule(getCalendar(traditionId), year);
    if (!occurrence) return [];
    return createRange(0, (occurrence.dayCount ?? 1) - 1).map((offset): DatedRow => ({
      ...occurrence,
      julianDay: occurrence.julianDay + offset,
      row,
      kind: "festival",
      sets: offset === 0 ? ["festivals"] : [],
      isContinuation: offset > 0,
    }));
  });
}

function listMonthlyDays(traditionId: TraditionId, year: number): DatedRow[] {
  const { monthlyKind: kind, monthlyDays, monthlyCalendar } = getTable(traditionId);
  return (monthlyCalendar ?? getCalendar(traditionId))
    .getMonths(year)
    .flatMap((month) =>
      monthlyDays
        .filter((row) => row.monthLength === undefined || row.monthLength === month.days.length)
        .map((row) => ({ ...resolveDay(month, row.day), row, kind, sets: row.sets })),
    );
}

const getDatedRows = memoize((traditionId: TraditionId) =>
  memoize((year: number) => [
    ...listFestivalDays(traditionId, year),
    ...listMonthlyDays(traditionId, year),
  ]),
);

function compareDatedRows(left: DatedRow, right: DatedRow): number {
  return (
    left.julianDay - right.julianDay ||
    Number(right.kind === "festival") - Number(left.kind === "festival")
  );
}

function createObservance(traditionId: TraditionId, datedRow: DatedRow): Observance {
  const { isProvisionalDate, convertNativeName } = getTable(traditionId);
  const { id, name = id, about = id, native } = datedRow.row;
  const date = fromJulianDay(datedRow.julianDay);
  return {
    id,
    date,
    traditionId,
    kind: datedRow.kind,
    nameKey: `observances.${name}.name` as ObservanceNameKey,
    aboutKey: `observances.${about}.about` as ObservanceAboutKey,
    nativeName: native ? (convertNativeName?.(native) ?? native) : null,
    provisional: Boolean(datedRow.provisional || isProvisionalDate?.(date)),
    adjustment: datedRow.adjustment ?? null,
    isContinuation: datedRow.isContinuation ?? false,
    daySetIds: [...datedRow.sets],
  };
}

/**
 * Lists the observances from `from` to `to`, both included, by date and with festivals first.
 * Throws a RangeError for an unknown tradition, an invalid date or a reversed range.
 */
export function observancesBetween(
  traditionId: TraditionId,
  from: IsoDate,
  to: IsoDate,
): Observance[] {
  const firstDay = toSupportedJulianDay(from);
  const lastDay = toSupportedJulianDay(to);
  if (firstDay > lastDay) {
    throw new RangeError(`from must not be after to, received "${from}" and "${to}"`);
  }
  // A lunar year reaches into the Gregorian year before or after the one that numbers it.
  return createRange(parseIsoDate(from).year - 1, parseIsoDate(to).year + 1)
    .flatMap(getDatedRows(traditionId))
    .filter(({ julianDay }) => julianDay >= firstDay && julianDay <= lastDay)
    .sort(compareDatedRows)
    .map((datedRow) => createObservance(traditionId, datedRow));
}
