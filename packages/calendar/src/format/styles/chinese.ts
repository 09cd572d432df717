import { getItem } from "../../getItem";
import type { CalendarDay } from "../calendarDay";
import { getAnimalIndex, getStemIndex, getListedName, type DateStyle } from "../dateStyle";
import { toTraditionalCharacters } from "../traditionalCharacters";

const NUMERALS = "一二三四五六七八九十";
const MONTHS = "正 二 三 四 五 六 七 八 九 十 十一 十二";
const STEMS = "甲乙丙丁戊己庚辛壬癸";
const BRANCHES = "子丑寅卯辰巳午未申酉戌亥";

export function formatSexagenaryYear(year: number): string {
  return getItem(STEMS, getStemIndex(year)) + getItem(BRANCHES, getAnimalIndex(year));
}

function getEraYear({ month }: CalendarDay): number {
  return month.year + 544;
}

function formatDay({ day }: CalendarDay): string {
  if (day === 20) return "二十";
  if (day === 30) return "三十";
  return getItem("初十廿", Math.floor((day - 1) / 10)) + getItem(NUMERALS, (day - 1) % 10);
}

function formatMonth({ month }: CalendarDay): string {
  return `${month.isLeap ? "闰" : ""}${getListedName(MONTHS, month.number - 1)}月`;
}

function formatCell(day: CalendarDay): string {
  return day.day === 1 ? formatMonth(day) : formatDay(day);
}

function formatFull(day: CalendarDay): string {
  const yearName = formatSexagenaryYear(day.month.year);
  return `佛历${getEraYear(day)}年 农历${yearName}年${formatMonth(day)}${formatDay(day)}`;
}

export const SIMPLIFIED_CHINESE_STYLE: DateStyle = {
  languageTag: "zh-Hans",
  formatCell,
  formatMonth,
  formatFull,
  getEras: (day) => [{ id: "buddhist", year: getEraYear(day) }],
  getZodiacYear: ({ month }) => month.year,
};

export const TRADITIONAL_CHINESE_STYLE: DateStyle = {
  ...SIMPLIFIED_CHINESE_STYLE,
  languageTag: "zh-Hant",
  formatCell: (day) => toTraditionalCharacters(formatCell(day)),
  formatMonth: (day) => toTraditionalCharacters(formatMonth(day)),
  formatFull: (day) => toTraditionalCharacters(formatFull(day)),
};
