import { getMyanmarNewYearDay, isWatat, MYANMAR_EPOCH_YEAR } from "../../engines/burmese";
import type { CalendarDay } from "../calendarDay";
import {
  formatDigits,
  getBuddhistYear,
  getStartYear,
  getListedName,
  type DateStyle,
} from "../dateStyle";

const DIGITS = "၀၁၂၃၄၅၆၇၈၉";
const MONTHS = "တန်ခူး ကဆုန် နယုန် ဝါဆို ဝါခေါင် တော်သလင်း သီတင်းကျွတ် တန်ဆောင်မုန်း နတ်တော် ပြာသို တပို့တွဲ တပေါင်း";

function getSasanaYear(day: CalendarDay): number {
  return getBuddhistYear(day, 2, 16);
}

function getMyanmarYear(day: CalendarDay): number {
  return getStartYear(day, getMyanmarNewYearDay(day.gregorianYear)) - MYANMAR_EPOCH_YEAR;
}

/** The full moon and the month's last day are written by name, with no number. */
function getMoonDayName({ day, julianDay, month }: CalendarDay): string | null {
  if (day === 15) return "လပြည့်";
  return julianDay === month.lastDay ? "လကွယ်" : null;
}

function formatFortnightDay({ isWaxing, fortnightDay }: CalendarDay): string {
  return `${isWaxing ? "လဆန်း" : "လဆုတ်"} ${formatDigits(fortnightDay, DIGITS)}`;
}

function formatMonth({ month }: CalendarDay): string {
  if (month.isLeap) return "ပဝါဆို";
  if (month.number === 4 && isWatat(month.year - MYANMAR_EPOCH_YEAR)) return "ဒုဝါဆို";
  return getListedName(MONTHS, month.number - 1);
}

export const BURMESE_STYLE: DateStyle = {
  languageTag: "my",
  formatCell: (day) => getMoonDayName(day) ?? formatFortnightDay(day),
  formatMonth,
  formatFull(day) {
    // Days of the new lunar year before New Year's Day are "late" days of the old year.
    const latePrefix = day.julianDay < getMyanmarNewYearDay(day.month.year) ? "နှောင်း" : "";
    const dayName = getMoonDayName(day) ?? `${formatFortnightDay(day)} ရက်`;
    const sasanaYear = formatDigits(getSasanaYear(day), DIGITS);
    const year = formatDigits(getMyanmarYear(day), DIGITS);
    return `သာသနာနှစ် ${sasanaYear}၊ ${year} ခု ${latePrefix}${formatMonth(day)}${dayName}`;
  },
  getEras: (day) => [
    { id: "buddhist", year: getSasanaYear(day) },
    { id: "myanmar", year: getMyanmarYear(day) },
  ],
};
