import {
  clampToSupportedRange,
  findRetreat,
  type Observance,
  type ObservanceKind,
  observancesBetween,
  type Retreat,
  SUPPORTED_RANGE,
  type TraditionId,
} from "@pinegate/calendar";
import { addDays, type IsoDate } from "@pinegate/calendar/civilDate";

import { groupBy } from "@/lib/groupBy";

export type ObservanceDay = { date: IsoDate; observances: Observance[] };

const UPCOMING_DAY_COUNT = 4;
/** Every tradition has a festival within this many days of any date. */
const FESTIVAL_SEARCH_DAYS = 366;

const KINDS_BY_RANK: ObservanceKind[] = ["festival", "uposatha", "fast"];

export function listKinds(observances: Observance[]): ObservanceKind[] {
  return KINDS_BY_RANK.filter((kind) => observances.some((item) => item.kind === kind));
}

export function groupByDate(observances: Observance[]): ObservanceDay[] {
  return [...groupBy(observances, ({ date }) => date)].map(([date, group]) => ({
    date,
    observances: group,
  }));
}

/** Dates outside the supported range have no observances. */
export function listObservanceDays(
  traditionId: TraditionId,
  from: IsoDate,
  to: IsoDate,
): ObservanceDay[] {
  if (to < SUPPORTED_RANGE.from || from > SUPPORTED_RANGE.to) return [];
  return groupByDate(
    observancesBetween(traditionId, clampToSupportedRange(from), clampToSupportedRange(to)),
  );
}

/** Returns the next few observance days, and the next festival if it is not among them. */
export function listUpcomingDays(traditionId: TraditionId, today: IsoDate): ObservanceDay[] {
  const days = listObservanceDays(traditionId, today, addDays(today, FESTIVAL_SEARCH_DAYS));
  const nextFestivalDay = days.find(({ observances }) =>
    observances.some(({ kind }) => kind === "festival"),
  );
  return days.filter((day, index) => index < UPCOMING_DAY_COUNT || day === nextFestivalDay);
}

/** Returns each retreat that overlaps the range, which must be supported. */
export function listRetreats(traditionId: TraditionId, from: IsoDate, to: IsoDate): Retreat[] {
  // A retreat starts on a festival, so it includes either `from` or a festival of the range.
  const festivalDates = observancesBetween(traditionId, from, to)
    .filter(({ kind }) => kind === "festival")
    .map(({ date }) => date);
  const retreats = [from, ...festivalDates].flatMap((date) => findRetreat(traditionId, date) ?? []);
  return [...new Map(retreats.map((retreat) => [retreat.from, retreat])).values()];
}
