import { getItem } from "../../getItem";
import {
  KOREAN_SUMMER_RETREAT_END_DATES,
  KOREAN_SUMMER_RETREAT_START_DATES,
} from "../../proclamations";
import {
  applyProclamations,
  defineLunarDay,
  defineSolarTerm,
  resolveDay,
  type YearlyRule,
} from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { SUMMER_RETREAT } from "./china";

const KOREA_UTC_OFFSET_HOURS = 9;
const ANGEO_LUNATION_COUNT = 3;

const TEN = ["ten-fast-days"] as const;
const SIX_AND_TEN = ["six-fast-days", ...TEN] as const;
const MAIN = "main-monthly-days";

/**
 * Angeo lasts three lunations from the full moon of `startMonth`. With a leap month inside it, the
 * Jogye order ended a month number early in 2009 and 2017, though no monastic code requires that.
 */
function defineAngeoDay(startMonth: number, elapsedLunations: number): YearlyRule {
  return (calendar, year) => {
    const months = [...calendar.getMonths(year), ...calendar.getMonths(year + 1)];
    const startIndex = months.findIndex((month) => month.number === startMonth);
    const retreatMonths = months.slice(startIndex, startIndex + ANGEO_LUNATION_COUNT + 1);
    const provisional = retreatMonths.some((month) => month.isLeap);
    return { ...resolveDay(getItem(retreatMonths, elapsedLunations), 15), provisional };
  };
}

const defineAngeoStart = (startMonth: number) => defineAngeoDay(startMonth, 0);
const defineAngeoEnd = (startMonth: number) => defineAngeoDay(startMonth, ANGEO_LUNATION_COUNT);

export const KOREA = {
  monthlyKind: "fast",
  monthlyDays: [
    {
      id: "new-moon",
      day: 1,
      sets: [MAIN, "new-and-full-moon", ...TEN],
      native: "초하루 (정광재일)",
    },
    {
      id: "medicine-buddha-day",
      about: "medicine-buddha-birthday",
      day: 8,
      sets: [MAIN, ...SIX_AND_TEN],
      native: "약사재일",
    },
    { id: "thousand-buddhas-day", day: 14, sets: SIX_AND_TEN, native: "현겁천불재일" },
    {
      id: "full-moon",
      day: 15,
      sets: [MAIN, "new-and-full-moon", ...SIX_AND_TEN],
      native: "보름 (미타재일)",
    },
    {
      id: "ksitigarbha-day",
      about: "ksitigarbha-birthday",
      day: 18,
      sets: [MAIN, ...TEN],
      native: "지장재일",
    },
    {
      id: "mahasthamaprapta-day",
      about: "mahasthamaprapta-birthday",
      day: 23,
      sets: SIX_AND_TEN,
      native: "대세지재일",
    },
    {
      id: "avalokitesvara-day",
      about: "guanyin-birthday",
      day: 24,
      sets: [MAIN, ...TEN],
      native: "관음재일",
    },
    { id: "fast-day", day: 27, monthLength: 29, sets: TEN, native: "십재일" },
    { id: "vairocana-day", day: 28, monthLength: 29, sets: SIX_AND_TEN, native: "노사나재일" },
    { id: "vairocana-day", day: 28, monthLength: 30, sets: TEN, native: "노사나재일" },
    {
      id: "medicine-king-day",
      about: "medicine-king-birthday",
      day: 29,
      sets: SIX_AND_TEN,
      native: "약왕재일",
    },
    { id: "shakyamuni-day", day: 30, sets: SIX_AND_TEN, native: "석가재일" },
  ],
  defaultSets: [MAIN],
  festivals: [
    { id: "new-year", name: "seollal", rule: defineLunarDay(1, 1), native: "설날" },
    {
      id: "winter-retreat-end",
      about: "summer-retreat-end",
      rule: defineAngeoEnd(10),
      native: "동안거 해제",
    },
    { id: "renunciation-day", rule: defineLunarDay(2, 8), native: "출가재일" },
    { id: "nirvana-day", rule: defineLunarDay(2, 15), native: "열반재일" },
    { id: "buddha-birthday", rule: defineLunarDay(4, 8), native: "부처님오신날" },
    {
      id: "summer-retreat-start",
      rule: applyProclamations(defineAngeoStart(4), KOREAN_SUMMER_RETREAT_START_DATES),
      native: "하안거 결제",
    },
    { id: "chilseok", rule: defineLunarDay(7, 7), native: "칠석" },
    { id: "ullambana", rule: defineLunarDay(7, 15), native: "백중 (우란분절)" },
    {
      id: "summer-retreat-end",
      rule: applyProclamations(defineAngeoEnd(4), KOREAN_SUMMER_RETREAT_END_DATES),
      native: "하안거 해제",
    },
    {
      id: "winter-retreat-start",
      about: "summer-retreat-start",
      rule: defineAngeoStart(10),
      native: "동안거 결제",
    },
    { id: "dongji", rule: defineSolarTerm(12, KOREA_UTC_OFFSET_HOURS), native: "동지" },
    { id: "bodhi-day", rule: defineLunarDay(12, 8), native: "성도재일" },
  ],
  retreats: [
    SUMMER_RETREAT,
    { id: "winter", startId: "winter-retreat-start", endId: "winter-retreat-end" },
  ],
} as const satisfies ObservanceTable;
