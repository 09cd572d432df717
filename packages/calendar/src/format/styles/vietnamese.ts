import { getItem } from "../../getItem";
import type { CalendarDay } from "../calendarDay";
import {
  getAnimalIndex,
  getBuddhistYear,
  getStemIndex,
  getListedName,
  type DateStyle,
} from "../dateStyle";

const MONTHS = [
  "Giêng",
  "Hai",
  "Ba",
  "Tư",
  "Năm",
  "Sáu",
  "Bảy",
  "Tám",
  "Chín",
  "Mười",
  "Mười Một",
  "Chạp",
];
const STEMS = "Giáp Ất Bính Đinh Mậu Kỷ Canh Tân Nhâm Quý";
const BRANCHES = "Tý Sửu Dần Mão Thìn Tỵ Ngọ Mùi Thân Dậu Tuất Hợi";

function getEraYear(day: CalendarDay): number {
  return getBuddhistYear(day, 4, 16);
}

function formatDay({ day }: CalendarDay): string {
  if (day === 15) return "rằm";
  return `${day <= 10 ? "mùng" : "ngày"} ${day}`;
}

function formatMonth({ month }: CalendarDay): string {
  return `tháng ${getItem(MONTHS, month.number - 1)}${month.isLeap ? " nhuận" : ""}`;
}

export const VIETNAMESE_STYLE: DateStyle = {
  languageTag: "vi",
  formatCell: ({ day, month }) => (day === 1 ? `1/${month.number}` : String(day)),
  formatMonth,
  formatFull(day) {
    const stem = getListedName(STEMS, getStemIndex(day.month.year));
    const branch = getListedName(BRANCHES, getAnimalIndex(day.month.year));
    return `${formatDay(day)} ${formatMonth(day)} năm ${stem} ${branch}, PL. ${getEraYear(day)}`;
  },
  getEras: (day) => [{ id: "buddhist", year: getEraYear(day) }],
  getZodiacYear: ({ month }) => month.year,
};
