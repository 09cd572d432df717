// Japan's observances follow the Gregorian calendar. Only Okinawa's Obon is lunar.
import { GREGORIAN_CALENDAR } from "../../engines/gregorian";
import {
  defineGregorianDay,
  defineLunarDay,
  defineSolarTerm,
  shiftDays,
  spanDays,
} from "../dateRules";
import type { ObservanceTable } from "../tableTypes";

const JAPAN_UTC_OFFSET_HOURS = 9;
const MAIN = ["main-monthly-days"] as const;
const OTHER = ["other-monthly-days"] as const;

const defineEquinox = (month: number) => defineSolarTerm(month, JAPAN_UTC_OFFSET_HOURS);
const defineHiganWeek = (month: number) => spanDays(shiftDays(defineEquinox(month), -3), 7);

export const JAPAN = {
  monthlyKind: "uposatha",
  monthlyCalendar: GREGORIAN_CALENDAR,
  monthlyDays: [
    { id: "miroku-day", about: "maitreya-birthday", day: 5, sets: OTHER, native: "弥勒の縁日" },
    {
      id: "yakushi-day",
      about: "medicine-buddha-birthday",
      day: 8,
      sets: MAIN,
      native: "薬師の縁日",
    },
    { id: "kokuzo-day", day: 13, sets: OTHER, native: "虚空蔵の縁日" },
    {
      id: "fugen-day",
      about: "samantabhadra-birthday",
      day: 14,
      sets: OTHER,
      native: "普賢の縁日",
    },
    { id: "amida-day", about: "amitabha-birthday", day: 15, sets: MAIN, native: "阿弥陀の縁日" },
    { id: "enma-day", day: 16, sets: OTHER, native: "閻魔の縁日" },
    { id: "kannon-day", about: "guanyin-birthday", day: 18, sets: MAIN, native: "観音の縁日" },
    { id: "kobo-daishi-day", day: 21, sets: MAIN, native: "弘法大師の縁日" },
    {
      id: "seishi-day",
      about: "mahasthamaprapta-birthday",
      day: 23,
      sets: OTHER,
      native: "勢至の縁日",
    },
    { id: "jizo-day", about: "ksitigarbha-birthday", day: 24, sets: MAIN, native: "地蔵の縁日" },
    { id: "monju-day", about: "manjushri-birthday", day: 25, sets: OTHER, native: "文殊の縁日" },
    { id: "aizen-day", day: 26, sets: OTHER, native: "愛染の縁日" },
    { id: "fudo-day", day: 28, sets: MAIN, native: "不動の縁日" },
  ],
  defaultSets: MAIN,
  festivals: [
    { id: "new-year", name: "shushoe", rule: defineGregorianDay(1, 1), native: "修正会" },
    { id: "nirvana-day", rule: defineGregorianDay(2, 15), native: "涅槃会" },
    { id: "spring-equinox", rule: defineEquinox(3), native: "彼岸の中日" },
    { id: "spring-higan", rule: defineHiganWeek(3), native: "春彼岸" },
    {
      id: "buddha-birthday",
      name: "hanamatsuri",
      rule: defineGregorianDay(4, 8),
      native: "花まつり",
    },
    {
      id: "obon-july",
      about: "obon",
      rule: spanDays(defineGregorianDay(7, 13), 4),
      native: "七月盆",
    },
    { id: "obon", rule: spanDays(defineGregorianDay(8, 13), 4), native: "お盆" },
    { id: "obon-lunar", about: "obon", rule: spanDays(defineLunarDay(7, 13), 3), native: "旧盆" },
    { id: "autumn-equinox", about: "spring-equinox", rule: defineEquinox(9), native: "彼岸の中日" },
    { id: "autumn-higan", about: "spring-higan", rule: defineHiganWeek(9), native: "秋彼岸" },
    { id: "rohatsu-start", rule: defineGregorianDay(12, 1), native: "臘八接心" },
    { id: "bodhi-day", rule: defineGregorianDay(12, 8), native: "成道会" },
    { id: "new-years-eve", rule: defineGregorianDay(12, 31), native: "除夜の鐘" },
  ],
  retreats: [{ id: "rohatsu", startId: "rohatsu-start", endId: "bodhi-day" }],
} as const satisfies ObservanceTable;
