import { fromJulianDay } from "../../julianDay";
import { GAZETTED_POYA_RANGE, GAZETTED_POYAS, POSTPONED_VESAK_YEARS } from "../../proclamations";
import {
  findLeapMonth,
  onLunarDay,
  resolveDay,
  shiftDays,
  type DateRule,
  type YearlyRule,
} from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { createUposathaRows, RAINS_RETREAT } from "./theravada";

const VESAK = 2;

function onFullMoon(month: number): YearlyRule {
  return (calendar, year) => {
    const { julianDay } = onLunarDay(month, 15)(calendar, year);
    const isProclaimed =
      (month === VESAK && POSTPONED_VESAK_YEARS.includes(year)) ||
      Object.values(GAZETTED_POYAS).includes(fromJulianDay(julianDay));
    return isProclaimed ? { julianDay, adjustment: "proclaimed" } : { julianDay };
  };
}

const onAdhiFullMoon: DateRule = (calendar, year) => {
  const month = findLeapMonth(calendar, year);
  return month ? resolveDay(month, 15) : null;
};

export const SRI_LANKA = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ name: "poya", native: "පෝය" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    { id: "bak-poya", rule: onFullMoon(1), native: "බක් පෝය" },
    { id: "vesak", name: "vesak-poya", rule: onFullMoon(VESAK), native: "වෙසක් පෝය" },
    { id: "poson-poya", rule: onFullMoon(3), native: "පොසොන් පෝය" },
    { id: "esala-poya", rule: onFullMoon(4), native: "ඇසළ පෝය" },
    { id: "rains-start", rule: shiftDays(onFullMoon(4), 1) },
    { id: "nikini-poya", rule: onFullMoon(5), native: "නිකිණි පෝය" },
    { id: "binara-poya", rule: onFullMoon(6), native: "බිනර පෝය" },
    { id: "vap-poya", rule: onFullMoon(7), native: "වප් පෝය" },
    { id: "rains-end", rule: onFullMoon(7) },
    { id: "kathina", rule: shiftDays(onFullMoon(7), 1) },
    { id: "il-poya", rule: onFullMoon(8), native: "ඉල් පෝය" },
    { id: "unduvap-poya", rule: onFullMoon(9), native: "උඳුවප් පෝය" },
    { id: "duruthu-poya", rule: onFullMoon(10), native: "දුරුතු පෝය" },
    { id: "navam-poya", rule: onFullMoon(11), native: "නවම් පෝය" },
    { id: "medin-poya", rule: onFullMoon(12), native: "මැදින් පෝය" },
    { id: "adhi-poya", rule: onAdhiFullMoon, native: "අධි පෝය" },
  ],
  retreats: [RAINS_RETREAT],
  isProvisionalDate: (date) => date < GAZETTED_POYA_RANGE.from || date > GAZETTED_POYA_RANGE.to,
} as const satisfies ObservanceTable;
