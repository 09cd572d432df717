import type { CalendarDay } from "../calendarDay";
import { formatDigits, getAnimalIndex, getListedName, type DateStyle } from "../dateStyle";

const DIGITS = "๐๑๒๓๔๕๖๗๘๙";
const MONTHS = "อ้าย ยี่ สาม สี่ ห้า หก เจ็ด แปด เก้า สิบ สิบเอ็ด สิบสอง";
const ANIMALS = "ชวด ฉลู ขาล เถาะ มะโรง มะเส็ง มะเมีย มะแม วอก ระกา จอ กุน";

/** The civil Buddhist Era turns on 1 January. */
export function getCivilBuddhistYear({ gregorianYear }: CalendarDay): number {
  return gregorianYear + 543;
}

/** Wan Phra tables turn the animal year when month 5 opens. */
function getZodiacYear({ month }: CalendarDay): number {
  return month.number >= 5 ? month.year : month.year - 1;
}

function formatCell({ isWaxing, fortnightDay }: CalendarDay): string {
  return `${isWaxing ? "ขึ้น" : "แรม"} ${formatDigits(fortnightDay, DIGITS)}`;
}

function formatMonth({ month }: CalendarDay): string {
  return `เดือน${getListedName(MONTHS, month.number - 1)}${month.isLeap ? "หลัง" : ""}`;
}

export const THAI_STYLE: DateStyle = {
  languageTag: "th",
  formatCell,
  formatMonth,
  formatFull(day) {
    const animal = getListedName(ANIMALS, getAnimalIndex(getZodiacYear(day)));
    const year = formatDigits(getCivilBuddhistYear(day), DIGITS);
    return `${formatCell(day)} ค่ำ ${formatMonth(day)} ปี${animal} พ.ศ. ${year}`;
  },
  getEras: (day) => [{ id: "buddhist", year: getCivilBuddhistYear(day) }],
  getZodiacYear,
};
