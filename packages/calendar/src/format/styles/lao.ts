import type { CalendarDay } from "../calendarDay";
import { formatDigits, getListedName, type DateStyle } from "../dateStyle";
import { getCivilBuddhistYear, THAI_STYLE } from "./thai";

const DIGITS = "໐໑໒໓໔໕໖໗໘໙";
const MONTHS = "ອ້າຍ ຍີ່ ສາມ ສີ່ ຫ້າ ຫົກ ເຈັດ ແປດ ເກົ້າ ສິບ ສິບເອັດ ສິບສອງ";

function formatCell({ isWaxing, fortnightDay }: CalendarDay): string {
  return `${isWaxing ? "ຂຶ້ນ" : "ແຮມ"} ${formatDigits(fortnightDay, DIGITS)}`;
}

function formatMonth({ month }: CalendarDay): string {
  return `ເດືອນ${getListedName(MONTHS, month.number - 1)}${month.isLeap ? "ຫຼັງ" : ""}`;
}

export const LAO_STYLE: DateStyle = {
  languageTag: "lo",
  formatCell,
  formatMonth,
  formatFull(day) {
    const year = formatDigits(getCivilBuddhistYear(day), DIGITS);
    return `${formatCell(day)} ຄ່ຳ ${formatMonth(day)} ພ.ສ. ${year}`;
  },
  getEras: THAI_STYLE.getEras,
};
