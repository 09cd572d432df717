import { isExtraDay, type CalendarDay } from "../calendarDay";
import {
  formatDigits,
  getAnimalIndex,
  getElementIndex,
  getListedName,
  type DateStyle,
} from "../dateStyle";

const DIGITS = "༠༡༢༣༤༥༦༧༨༩";
const ELEMENTS = "ཤིང མེ ས ལྕགས ཆུ";
const ANIMALS = "བྱི གླང སྟག ཡོས འབྲུག སྦྲུལ རྟ ལུག སྤྲེལ བྱ ཁྱི ཕག";
const ORDINALS_FROM_SECOND = "གཉིས་པ གསུམ་པ བཞི་པ ལྔ་པ དྲུག་པ བདུན་པ བརྒྱད་པ དགུ་པ བཅུ་པ བཅུ་གཅིག་པ བཅུ་གཉིས་པ";

function getRoyalYear({ month }: CalendarDay): number {
  return month.year + 127;
}

function formatYearName(year: number): string {
  const element = getListedName(ELEMENTS, getElementIndex(year));
  const gender = year % 2 === 0 ? "ཕོ" : "མོ";
  return `${element}་${gender}་${getListedName(ANIMALS, getAnimalIndex(year))}་ལོ`;
}

function formatMonthNumber({ month }: CalendarDay): string {
  return `${month.isLeap ? "ཟླ་ཤོལ" : "ཟླ"}་${formatDigits(month.number, DIGITS)}`;
}

function formatOrdinalMonth(
  { month }: CalendarDay,
  monthWord: string,
  firstOrdinal: string,
): string {
  const ordinal =
    month.number === 1 ? firstOrdinal : getListedName(ORDINALS_FROM_SECOND, month.number - 2);
  return `${month.isLeap ? "ཟླ་ཤོལ" : monthWord}་${ordinal}`;
}

function formatCell(day: CalendarDay): string {
  return formatDigits(day.day, DIGITS);
}

function formatDate(day: CalendarDay): string {
  const dayName = `ཚེས་${formatCell(day)}${isExtraDay(day) ? " ལྷག" : ""}`;
  return `${formatYearName(day.month.year)} ${formatMonthNumber(day)} ${dayName}`;
}

export const TIBETAN_STYLE: DateStyle = {
  languageTag: "bo",
  formatCell,
  formatMonth: (day) => formatOrdinalMonth(day, "ཟླ་བ", "དང་པོ"),
  formatFull: (day) => `བོད་ལོ་${formatDigits(getRoyalYear(day), DIGITS)} ${formatDate(day)}`,
  getEras: (day) => [{ id: "tibetan", year: getRoyalYear(day) }],
  getZodiacYear: ({ month }) => month.year,
};

export const BHUTANESE_STYLE: DateStyle = {
  languageTag: "dz",
  formatCell,
  formatMonth: (day) => formatOrdinalMonth(day, "ཟླཝ", "དང་པ"),
  formatFull: formatDate,
  getZodiacYear: ({ month }) => month.year,
};
