import {
  CHULASAKARAT_EPOCH_YEAR,
  getLoengSakDay,
  getMohaSongkranDay,
  hasLeapMonth,
} from "../../engines/thai";
import type { CalendarDay } from "../calendarDay";
import {
  formatDigits,
  getAnimalIndex,
  getBuddhistYear,
  getStartYear,
  getListedName,
  type DateStyle,
} from "../dateStyle";

const DIGITS = "០១២៣៤៥៦៧៨៩";
const MONTHS = "មិគសិរ បុស្ស មាឃ ផល្គុន ចេត្រ ពិសាខ ជេស្ឋ អាសាឍ ស្រាពណ៍ ភទ្របទ អស្សុជ កត្ដិក";
const ANIMALS = "ជូត ឆ្លូវ ខាល ថោះ រោង ម្សាញ់ មមី មមែ វក រកា ច កុរ";
const SAKS = "សំរឹទ្ធិស័ក ឯកស័ក ទោស័ក ត្រីស័ក ចត្វាស័ក បញ្ចស័ក ឆស័ក សប្តស័ក អដ្ឋស័ក នព្វស័ក";

// The era, the animal and the sak turn on three different days.
function getEraYear(day: CalendarDay): number {
  return getBuddhistYear(day, 6, 16);
}

function getZodiacYear(day: CalendarDay): number {
  return getStartYear(day, getMohaSongkranDay(day.gregorianYear));
}

function getSakIndex(day: CalendarDay): number {
  return (getStartYear(day, getLoengSakDay(day.gregorianYear)) - CHULASAKARAT_EPOCH_YEAR) % 10;
}

function formatCell({ isWaxing, fortnightDay }: CalendarDay): string {
  return `${formatDigits(fortnightDay, DIGITS)}${isWaxing ? "កើត" : "រោច"}`;
}

function formatMonth({ month }: CalendarDay): string {
  if (month.isLeap) return "ខែទុតិយាសាឍ";
  if (month.number === 8 && hasLeapMonth(month.year)) return "ខែបឋមាសាឍ";
  return `ខែ${getListedName(MONTHS, month.number - 1)}`;
}

export const KHMER_STYLE: DateStyle = {
  languageTag: "km",
  formatCell,
  formatMonth,
  formatFull(day) {
    const animal = getListedName(ANIMALS, getAnimalIndex(getZodiacYear(day)));
    const sak = getListedName(SAKS, getSakIndex(day));
    const year = formatDigits(getEraYear(day), DIGITS);
    return `${formatCell(day)} ${formatMonth(day)} ឆ្នាំ${animal} ${sak} ព.ស. ${year}`;
  },
  getEras: (day) => [{ id: "buddhist", year: getEraYear(day) }],
  getZodiacYear,
};
