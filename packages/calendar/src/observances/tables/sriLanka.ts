import { fromJulianDay } from "../../julianDay";
import { GAZETTED_POYA_RANGE, GAZETTED_POYAS, POSTPONED_VESAK_YEARS } from "../../proclamations";
import {
  findLeapMonth,
  defineLunarDay,
  resolveDay,
  shiftDays,
  type DateRule,
  type YearlyRule,
} from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { createUposathaRows, RAINS_RETREAT } from "./theravada";

const VESAK = 2;

function defineFullMoon(month: number): YearlyRule {
  return (calendar, year) => {
    const { julianDay } = defineLunarDay(month, 15)(calendar, year);
    const isProclaimed =
      (month === VESAK && POSTPONED_VESAK_YEARS.includes(year)) ||
      Object.values(GAZETTED_POYAS).includes(fromJulianDay(julianDay));
    return isProclaimed ? { julianDay, adjustment: "proclaimed" } : { julianDay };
  };
}

const findAdhiFullMoon: DateRule = (calendar, year) => {
  const month = findLeapMonth(calendar, year);
  return month ? resolveDay(month, 15) : null;
};

export const SRI_LANKA = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ name: "poya", native: "පෝය" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    { id: "bak-poya", rule: defineFullMoon(1), native: "බක් පෝය" },
    { id: "vesak", name: "vesak-poya", rule: defineFullMoon(VESAK), native: "වෙසක් පෝය" },
    { id: "poson-poya", rule: defineFullMoon(3), native: "පොසොන් පෝය" },
    { id: "esala-poya", rule: defineFullMoon(4), native: "ඇසළ පෝය" },
    { id: "rains-start", rule: shiftDays(defineFullMoon(4), 1) },
    { id: "nikini-poya", rule: defineFullMoon(5), native: "නිකිණි පෝය" },
    { id: "binara-poya", rule: defineFullMoon(6), native: "බිනර පෝය" },
    { id: "vap-poya", rule: defineFullMoon(7), native: "වප් පෝය" },
    { id: "rains-end", rule: defineFullMoon(7) },
    { id: "kathina", rule: shiftDays(defineFullMoon(7), 1) },
    { id: "il-poya", rule: defineFullMoon(8), native: "ඉල් පෝය" },
    { id: "unduvap-poya", rule: defineFullMoon(9), native: "උඳුවප් පෝය" },
    { id: "duruthu-poya", rule: defineFullMoon(10), native: "දුරුතු පෝය" },
    { id: "navam-poya", rule: defineFullMoon(11), native: "නවම් පෝය" },
    { id: "medin-poya", rule: defineFullMoon(12), native: "මැදින් පෝය" },
    { id: "adhi-poya", rule: findAdhiFullMoon, native: "අධි පෝය" },
  ],
  retreats: [RAINS_RETREAT],
  isProvisionalDate: (date) => date < GAZETTED_POYA_RANGE.from || date > GAZETTED_POYA_RANGE.to,
} as const satisfies ObservanceTable;
