import { getJulianDay } from "../../julianDay";
import type { CalendarDay } from "../calendarDay";
import { getListedName, type DateStyle, type Era } from "../dateStyle";
import { formatSexagenaryYear } from "./chinese";

const MONTHS = "睦月 如月 弥生 卯月 皐月 水無月 文月 葉月 長月 神無月 霜月 師走";

function getEra({ julianDay, gregorianYear }: CalendarDay): Era {
  if (julianDay < getJulianDay(2019, 5, 1)) return { id: "heisei", year: gregorianYear - 1988 };
  return { id: "reiwa", year: gregorianYear - 2018 };
}

function formatEra({ id, year }: Era): string {
  return `${id === "heisei" ? "平成" : "令和"}${year === 1 ? "元" : year}年`;
}

function getLeapPrefix({ month }: CalendarDay): string {
  return month.isLeap ? "閏" : "";
}

export const JAPANESE_STYLE: DateStyle = {
  languageTag: "ja",
  formatCell: (day) => `${getLeapPrefix(day)}${day.month.number}/${day.day}`,
  formatMonth: (day) => `${getLeapPrefix(day)}${getListedName(MONTHS, day.month.number - 1)}`,
  formatFull(day) {
    const year = `${formatEra(getEra(day))} ${formatSexagenaryYear(day.gregorianYear)}`;
    return `${year} 旧暦${getLeapPrefix(day)}${day.month.number}月${day.day}日`;
  },
  getEras: (day) => [getEra(day)],
  getZodiacYear: ({ gregorianYear }) => gregorianYear,
};
