import { isExtraDay, type CalendarDay } from "../calendarDay";
import { getAnimalIndex, getElementIndex, getListedName, type DateStyle } from "../dateStyle";

const SEASONS = "хаврын зуны намрын өвлийн";
const MONTHS_OF_SEASON = "тэргүүн дунд адаг";
const ELEMENTS = "модон гал шороон төмөр усан";
const ANIMALS = "хулгана үхэр бар туулай луу могой морин хонин бичин тахиа нохой гахай";
/** The 17th sixty-year cycle ends with 2046. The supported range has no other boundary. */
const FIRST_YEAR_OF_CYCLE_18 = 2047;

function formatYear(year: number): string {
  const cycle = year < FIRST_YEAR_OF_CYCLE_18 ? "XVII" : "XVIII";
  const element = getListedName(ELEMENTS, getElementIndex(year));
  return `${cycle} жарны ${element} ${getListedName(ANIMALS, getAnimalIndex(year))} жил`;
}

function formatMonth({ month }: CalendarDay): string {
  const season = getListedName(SEASONS, Math.floor((month.number - 1) / 3));
  const monthOfSeason = getListedName(MONTHS_OF_SEASON, (month.number - 1) % 3);
  return `${season} ${monthOfSeason} ${month.isLeap ? "илүү " : ""}сар`;
}

export const MONGOLIAN_STYLE: DateStyle = {
  languageTag: "mn",
  formatCell: ({ day }) => String(day),
  formatMonth,
  formatFull(day) {
    const dayName = `${day.isWaxing ? "шинийн " : ""}${day.day}${isExtraDay(day) ? " (давхар)" : ""}`;
    return `${formatYear(day.month.year)}, ${formatMonth(day)}ын ${dayName}`;
  },
  getZodiacYear: ({ month }) => month.year,
};
