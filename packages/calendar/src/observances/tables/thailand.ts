import type { IsoDate } from "../../civilDate";
import { hasLeapMonth } from "../../engines/thai";
import { THAI_DISPUTED_RANGES } from "../../proclamations";
import { defineGregorianDay, defineLunarDay, spanDays, type YearlyRule } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { createUposathaRows, RAINS_RETREAT } from "./theravada";

export function isLeapDayDisputed(date: IsoDate): boolean {
  return THAI_DISPUTED_RANGES.some(({ from, to }) => date >= from && date <= to);
}

/** Thailand alone keeps its festivals before the rains a month later in a leap-month year. */
function defineDeferredDay(month: number, day: number): YearlyRule {
  return (calendar, year) =>
    defineLunarDay(hasLeapMonth(year) ? month + 1 : month, day)(calendar, year);
}

export const THAILAND = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ name: "wan-phra", native: "วันพระ" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    { id: "magha-puja", rule: defineDeferredDay(3, 15), native: "วันมาฆบูชา" },
    {
      id: "new-year",
      name: "songkran",
      about: "songkran",
      rule: spanDays(defineGregorianDay(4, 13), 3),
      native: "วันสงกรานต์",
    },
    { id: "vesak", rule: defineDeferredDay(6, 15), native: "วันวิสาขบูชา" },
    { id: "atthami-puja", rule: defineDeferredDay(6, 23), native: "วันอัฏฐมีบูชา" },
    { id: "asalha-puja", rule: defineLunarDay(8, 15, "last"), native: "วันอาสาฬหบูชา" },
    { id: "rains-start", rule: defineLunarDay(8, 16, "last"), native: "วันเข้าพรรษา" },
    { id: "rains-end", rule: defineLunarDay(11, 15), native: "วันออกพรรษา" },
    { id: "kathina", rule: defineLunarDay(11, 16), native: "กฐิน" },
    { id: "loy-krathong", rule: defineLunarDay(12, 15), native: "วันลอยกระทง" },
  ],
  retreats: [RAINS_RETREAT],
  isProvisionalDate: isLeapDayDisputed,
} as const satisfies ObservanceTable;
