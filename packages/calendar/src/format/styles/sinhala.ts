import type { CalendarDay } from "../calendarDay";
import { getBuddhistYear, getListedName, type DateStyle } from "../dateStyle";

const MONTHS = "බක් වෙසක් පොසොන් ඇසළ නිකිණි බිනර වප් ඉල් උඳුවප් දුරුතු නවම් මැදින්";
const DAYS =
  "පෑළවිය දියවක තියවක ජලවක විසේනිය සැටවක සතවක අටවක නවවක දසවක එකොළොස්වක දොළොස්වක තෙළෙස්වක තුදුස්වක පසළොස්වක";
const NEW_MOON = "අමාවක";

function getEraYear(day: CalendarDay): number {
  return getBuddhistYear(day, 2, 15);
}

function formatFortnight({ isWaxing }: CalendarDay): string {
  return isWaxing ? "පුර" : "අව";
}

function formatDay(day: CalendarDay): string {
  const name =
    day.day === 30
      ? NEW_MOON
      : `${formatFortnight(day)} ${getListedName(DAYS, day.fortnightDay - 1)}`;
  const isPoya = day.fortnightDay === 8 || day.fortnightDay === 15;
  return isPoya ? `${name} පෝය දිනය` : name;
}

function formatMonth({ month }: CalendarDay): string {
  return `${month.isLeap ? "අධි " : ""}${getListedName(MONTHS, month.number - 1)}`;
}

export const SINHALA_STYLE: DateStyle = {
  languageTag: "si",
  formatCell: (day) => (day.day === 30 ? NEW_MOON : `${formatFortnight(day)} ${day.fortnightDay}`),
  formatMonth,
  formatFull: (day) => `බු.ව. ${getEraYear(day)} ${formatMonth(day)} ${formatDay(day)}`,
  getEras: (day) => [{ id: "buddhist", year: getEraYear(day) }],
};
