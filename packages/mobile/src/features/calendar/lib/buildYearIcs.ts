import {
  formatNativeDate,
  getTradition,
  type Observance,
  observancesBetween,
  type TraditionId,
} from "@pinegate/calendar";
import { addDays } from "@pinegate/calendar/civilDate";
import type { TFunction } from "i18next";

import type { TextFile } from "@/services/files/files";

import { escapeIcsText, formatIcsDate, joinIcsLines } from "./icsFormat";
import { listDateNotes } from "./listDateNotes";

function buildEventLines(observance: Observance, nowMs: number, t: TFunction): string[] {
  const { id, date, traditionId, nameKey, aboutKey, provisional } = observance;
  const description = [
    formatNativeDate(traditionId, date).full,
    t(aboutKey),
    ...listDateNotes(observance, t),
  ].join("\n");
  return [
    "BEGIN:VEVENT",
    // A stable UID lets a second import update the event instead of duplicating it.
    `UID:pinegate-${traditionId}-${date}-${id}`,
    `DTSTAMP:${formatIcsDate(new Date(nowMs).toISOString())}`,
    `DTSTART;VALUE=DATE:${formatIcsDate(date)}`,
    `DTEND;VALUE=DATE:${formatIcsDate(addDays(date, 1))}`,
    `SUMMARY:${escapeIcsText(t(nameKey))}`,
    `DESCRIPTION:${escapeIcsText(description)}`,
    `STATUS:${provisional ? "TENTATIVE" : "CONFIRMED"}`,
    "TRANSP:TRANSPARENT",
    "END:VEVENT",
  ];
}

/** Builds an iCalendar file with one all-day event for each observance of a Gregorian year. */
export function buildYearIcs(
  traditionId: TraditionId,
  year: number,
  nowMs: number,
  t: TFunction,
): TextFile {
  const observances = observancesBetween(traditionId, `${year}-01-01`, `${year}-12-31`);
  const text = joinIcsLines([
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Pinegate//Observances//EN",
    `X-WR-CALNAME:Pinegate · ${escapeIcsText(t(getTradition(traditionId).nameKey))}`,
    ...observances.flatMap((observance) => buildEventLines(observance, nowMs, t)),
    "END:VCALENDAR",
  ]);
  return { name: `pinegate-${traditionId}-${year}.ics`, mimeType: "text/calendar", text };
}
