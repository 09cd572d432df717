import { getLoengSakDay, getMohaSongkranDay } from "../../engines/thai";
import type { YearlyRule } from "../dateRules";
import type { ObservanceRow, RetreatRow } from "../tableTypes";

export const RAINS_RETREAT: RetreatRow = {
  id: "rains",
  startId: "rains-start",
  endId: "rains-end",
};

/** The three or four days of the Khmer and Lao New Year. */
export const findSolarNewYear: YearlyRule = (_calendar, year) => {
  const julianDay = getMohaSongkranDay(year);
  return { julianDay, dayCount: getLoengSakDay(year) - julianDay + 1 };
};

/** Returns the four weekly observance days under a tradition's own name for them. */
export function createUposathaRows<const Names extends Omit<ObservanceRow, "id">>(names: Names) {
  return [
    { id: "uposatha", day: 8, sets: ["four-uposathas"], ...names },
    { id: "uposatha", day: 15, sets: ["four-uposathas", "new-and-full-moon"], ...names },
    { id: "uposatha", day: 23, sets: ["four-uposathas"], ...names },
    { id: "uposatha", day: -1, sets: ["four-uposathas", "new-and-full-moon"], ...names },
  ] as const;
}
