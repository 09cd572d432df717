import { parseIsoDate, type IsoDate } from "../civilDate";
import { getCalendar } from "../engines/getCalendar";
import { fromJulianDay } from "../julianDay";
import { toSupportedJulianDay } from "../supportedRange";
import type { TraditionId } from "../traditions";
import type { Occurrence } from "./dateRules";
import { getTable } from "./getTable";
import type { RetreatRow } from "./tableTypes";

export type Retreat = {
  nameKey: `lunar.retreats.${RetreatRow["id"]}`;
  /** The first and last days. Korea's winter retreat can reach outside SUPPORTED_RANGE. */
  from: IsoDate;
  to: IsoDate;
  provisional: boolean;
};

function listOccurrences(traditionId: TraditionId, id: string, years: number[]): Occurrence[] {
  const row = getTable(traditionId).festivals.find((festival) => festival.id === id);
  return years.flatMap((year) => row?.rule(getCalendar(traditionId), year) ?? []);
}

/** Returns the monastic retreat that includes `date`, if there is one. */
export function findRetreat(traditionId: TraditionId, date: IsoDate): Retreat | null {
  const julianDay = toSupportedJulianDay(date);
  const { year } = parseIsoDate(date);
  const years = [year - 1, year, year + 1];
  const { retreats, isProvisionalDate = () => false } = getTable(traditionId);

  for (const { id, startId, endId } of retreats) {
    const ends = listOccurrences(traditionId, endId, years);
    for (const start of listOccurrences(traditionId, startId, years)) {
      const end = ends.find((candidate) => candidate.julianDay > start.julianDay);
      if (!end || julianDay < start.julianDay || julianDay > end.julianDay) continue;
      const from = fromJulianDay(start.julianDay);
      const to = fromJulianDay(end.julianDay);
      const provisional =
        start.provisional || end.provisional || [from, to].some(isProvisionalDate);
      return { nameKey: `lunar.retreats.${id}`, from, to, provisional };
    }
  }
  return null;
}
