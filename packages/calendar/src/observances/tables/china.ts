import { getWeekday } from "../../civilDate";
// Names are in simplified characters. Taiwan, Hong Kong and Macau convert them.
import type { Calendar } from "../../engines/calendar";
import { toTraditionalCharacters } from "../../format/traditionalCharacters";
import { getJulianDay } from "../../julianDay";
import { mod } from "../../math";
import { LAST_PUBLISHED_MALAYSIAN_YEAR, MALAYSIAN_WESAK_DATES } from "../../proclamations";
import {
  applyProclamations,
  findLeapMonth,
  markProvisional,
  defineLunarDay,
  type YearlyRule,
} from "../dateRules";
import type { ObservanceTable, RetreatRow } from "../tableTypes";

export const SUMMER_RETREAT: RetreatRow = {
  id: "summer",
  startId: "summer-retreat-start",
  endId: "summer-retreat-end",
};

function hasSummerLeapMonth(calendar: Calendar, year: number): boolean {
  const leapMonth = findLeapMonth(calendar, year);
  return leapMonth !== undefined && leapMonth.number >= 4 && leapMonth.number <= 6;
}

/** Monasteries differ over which end of the retreat moves when a leap month falls inside it. */
function defineRetreatDay(month: number, day: number): YearlyRule {
  return markProvisional(defineLunarDay(month, day), hasSummerLeapMonth);
}

const findSecondSundayOfMay: YearlyRule = (_calendar, year) => ({
  julianDay: getJulianDay(year, 5, 8) + mod(-getWeekday(`${year}-05-08`), 7),
});

/** Malaysia takes the first day 15 in May, but has not always done so when it precedes 4/15. */
const findMalaysianWesak: YearlyRule = (calendar, year) => {
  const { julianDay } = defineLunarDay(3, 15, "last")(calendar, year);
  if (julianDay < getJulianDay(year, 5, 1)) return defineLunarDay(4, 15)(calendar, year);
  return { julianDay, provisional: year > LAST_PUBLISHED_MALAYSIAN_YEAR };
};

const SHARED_FESTIVALS = [
  { id: "new-year", rule: defineLunarDay(1, 1), native: "春节" },
  { id: "maitreya-birthday", rule: defineLunarDay(1, 1), native: "弥勒菩萨圣诞" },
  {
    id: "dingguang-birthday",
    about: "dipankara-birthday",
    rule: defineLunarDay(1, 6),
    native: "定光佛圣诞",
  },
  { id: "renunciation-day", rule: defineLunarDay(2, 8), native: "释迦牟尼佛出家日" },
  { id: "nirvana-day", rule: defineLunarDay(2, 15), native: "释迦牟尼佛涅槃日" },
  { id: "guanyin-birthday", rule: defineLunarDay(2, 19), native: "观世音菩萨圣诞" },
  { id: "samantabhadra-birthday", rule: defineLunarDay(2, 21), native: "普贤菩萨圣诞" },
  { id: "cundi-birthday", rule: defineLunarDay(3, 16), native: "准提菩萨圣诞" },
  { id: "manjushri-birthday", rule: defineLunarDay(4, 4), native: "文殊菩萨圣诞" },
  { id: "buddha-birthday", rule: defineLunarDay(4, 8), native: "佛诞" },
  { id: "summer-retreat-start", rule: defineRetreatDay(4, 16), native: "结夏安居" },
  { id: "medicine-king-birthday", rule: defineLunarDay(4, 28), native: "药王菩萨圣诞" },
  { id: "sangharama-birthday", rule: defineLunarDay(5, 13), native: "伽蓝菩萨圣诞" },
  {
    id: "skanda-birthday",
    about: "sangharama-birthday",
    rule: defineLunarDay(6, 3),
    native: "韦驮菩萨圣诞",
  },
  { id: "guanyin-enlightenment", rule: defineLunarDay(6, 19), native: "观世音菩萨成道日" },
  { id: "mahasthamaprapta-birthday", rule: defineLunarDay(7, 13), native: "大势至菩萨圣诞" },
  { id: "ullambana", rule: defineLunarDay(7, 15), native: "盂兰盆节" },
  { id: "summer-retreat-end", rule: defineRetreatDay(7, 15), native: "解夏" },
  { id: "nagarjuna-birthday", rule: defineLunarDay(7, 24), native: "龙树菩萨圣诞" },
  { id: "ksitigarbha-birthday", rule: defineLunarDay(7, 30), native: "地藏菩萨圣诞" },
  { id: "dipankara-birthday", rule: defineLunarDay(8, 22), native: "燃灯佛圣诞" },
  { id: "guanyin-renunciation", rule: defineLunarDay(9, 19), native: "观世音菩萨出家日" },
  { id: "medicine-buddha-birthday", rule: defineLunarDay(9, 30), native: "药师佛圣诞" },
  { id: "bodhidharma-birthday", rule: defineLunarDay(10, 5), native: "达摩祖师圣诞" },
  { id: "amitabha-birthday", rule: defineLunarDay(11, 17), native: "阿弥陀佛圣诞" },
  { id: "bodhi-day", rule: defineLunarDay(12, 8), native: "释迦牟尼佛成道日" },
  { id: "huayan-birthday", rule: defineLunarDay(12, 29), native: "华严菩萨圣诞" },
] as const;

export const CHINA = {
  monthlyKind: "fast",
  monthlyDays: [
    { id: "new-moon", day: 1, sets: ["new-and-full-moon", "ten-fast-days"], native: "朔日" },
    { id: "fast-day", day: 8, sets: ["six-fast-days", "ten-fast-days"], native: "六斋日" },
    { id: "fast-day", day: 14, sets: ["six-fast-days", "ten-fast-days"], native: "六斋日" },
    {
      id: "full-moon",
      day: 15,
      sets: ["new-and-full-moon", "six-fast-days", "ten-fast-days"],
      native: "望日",
    },
    { id: "fast-day", day: 18, sets: ["ten-fast-days"], native: "十斋日" },
    { id: "fast-day", day: 23, sets: ["six-fast-days", "ten-fast-days"], native: "六斋日" },
    { id: "fast-day", day: 24, sets: ["ten-fast-days"], native: "十斋日" },
    { id: "fast-day", day: -3, sets: ["ten-fast-days"], native: "十斋日" },
    { id: "fast-day", day: -2, sets: ["six-fast-days", "ten-fast-days"], native: "六斋日" },
    { id: "fast-day", day: -1, sets: ["six-fast-days", "ten-fast-days"], native: "六斋日" },
  ],
  defaultSets: ["new-and-full-moon"],
  festivals: [...SHARED_FESTIVALS, { id: "vesak", rule: defineLunarDay(4, 15), native: "卫塞节" }],
  retreats: [SUMMER_RETREAT],
} as const satisfies ObservanceTable;

export const HONG_KONG_MACAU = {
  ...CHINA,
  convertNativeName: toTraditionalCharacters,
} as const satisfies ObservanceTable;

export const TAIWAN = {
  ...HONG_KONG_MACAU,
  festivals: [
    ...CHINA.festivals,
    { id: "national-buddha-day", rule: findSecondSundayOfMay, native: "国定佛诞节" },
  ],
} as const satisfies ObservanceTable;

export const SINGAPORE_MALAYSIA = {
  ...CHINA,
  festivals: [
    ...SHARED_FESTIVALS,
    { id: "vesak", name: "vesak-singapore", rule: defineLunarDay(4, 15), native: "卫塞节" },
    {
      id: "vesak-malaysia",
      about: "vesak",
      rule: applyProclamations(findMalaysianWesak, MALAYSIAN_WESAK_DATES),
      native: "卫塞节",
    },
  ],
} as const satisfies ObservanceTable;
