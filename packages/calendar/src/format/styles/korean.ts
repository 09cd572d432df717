import { getItem } from "../../getItem";
import type { CalendarDay } from "../calendarDay";
import { getAnimalIndex, getStemIndex, type DateStyle } from "../dateStyle";

const STEMS = "갑을병정무기경신임계";
const BRANCHES = "자축인묘진사오미신유술해";

function getEraYear({ gregorianYear }: CalendarDay): number {
  return gregorianYear + 544;
}

function formatMonthNumber({ month }: CalendarDay): string {
  return `${month.isLeap ? "윤" : ""}${month.number}`;
}

function formatMonth(day: CalendarDay): string {
  return `음력 ${formatMonthNumber(day)}월`;
}

export const KOREAN_STYLE: DateStyle = {
  languageTag: "ko",
  formatCell: (day) => `${formatMonthNumber(day)}.${day.day}`,
  formatMonth,
  formatFull(day) {
    const { year } = day.month;
    const yearName = getItem(STEMS, getStemIndex(year)) + getItem(BRANCHES, getAnimalIndex(year));
    return `불기 ${getEraYear(day)}년 ${yearName}년 ${formatMonth(day)} ${day.day}일`;
  },
  getEras: (day) => [{ id: "buddhist", year: getEraYear(day) }],
  getZodiacYear: ({ month }) => month.year,
};
