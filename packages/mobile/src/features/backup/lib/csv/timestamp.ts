import { addDays, type IsoDate, parseIsoDate } from "@pinegate/calendar/civilDate";

import { MS_PER_MINUTE } from "@/lib/timeUnits";

import type { DateOrder, FileTimeZone } from "../parsedFile";
import { getTotalSeconds, parseClockValue } from "./cellValues";
import { parseDate } from "./parseDate";

/** A date and time as a file writes them. `offsetMin` is null if it names no time zone. */
export type Timestamp = { date: IsoDate; timeOfDayMs: number; offsetMin: number | null };

const SECONDS_PER_DAY = 86_400;
const NOON_MS = 12 * 60 * MS_PER_MINUTE;

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const TIME_SEPARATOR_PATTERN =
  /(?:,? (?:at )?|t)(?=(?:[上下]午|午[前後]|오[전후])|\d{1,2}(?::\d|\.\d\d(?:\.\d\d)?$))/;
const ZONE_PATTERN = / ?(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d?):?(\d\d)?)$/;
/** A spreadsheet's count of days since `SERIAL_EPOCH`, with the time as its fraction. */
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,](\d+))?$/;
const SERIAL_EPOCH = "1899-12-30";

export function splitTimestamp(text: string): { dateText: string; timeText: string | undefined } {
  const [dateText = "", ...timeParts] = text
    .replace(WEEKDAY_PATTERN, "")
    .split(TIME_SEPARATOR_PATTERN);
  return { dateText, timeText: timeParts.length > 0 ? timeParts.join(" ") : undefined };
}

function parseSerial(text: string): Timestamp | null {
  const [, dayCount, fraction] = SERIAL_PATTERN.exec(text) ?? [];
  if (!dayCount) return null;
  const timeOfDayMs = fraction
    ? Math.round(Number(`0.${fraction}`) * SECONDS_PER_DAY) * 1000
    : NOON_MS;
  return { date: addDays(SERIAL_EPOCH, Number(dayCount)), timeOfDayMs, offsetMin: null };
}

function getOffsetMin([, sign, hours = "0", minutes = "0"]: RegExpExecArray): number {
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A date without a time is read as noon, like a session that is added by hand. */
export function parseTimestamp(text: string, dateOrder: DateOrder): Timestamp | null {
  const { dateText, timeText } = splitTimestamp(text);
  const date = parseDate(dateText, dateOrder);
  if (!date) return parseSerial(text);
  if (timeText === undefined) return { date, timeOfDayMs: NOON_MS, offsetMin: null };

  const zone = ZONE_PATTERN.exec(timeText);
  const time = parseClockValue(timeText.slice(0, zone?.index));
  if (!time || time.hours > 23 || time.minutes > 59 || (time.seconds ?? 0) >= 60) return null;
  const timeOfDayMs = Math.round(getTotalSeconds(time) * 1000);
  return { date, timeOfDayMs, offsetMin: zone && getOffsetMin(zone) };
}

/** `timeZone` applies only if the timestamp has no offset of its own. */
export function toEpochMs(
  { date, timeOfDayMs, offsetMin }: Timestamp,
  timeZone: FileTimeZone,
): number {
  if (offsetMin !== null || timeZone === "utc") {
    return Date.parse(date) + timeOfDayMs - (offsetMin ?? 0) * MS_PER_MINUTE;
  }
  const { year, month, day } = parseIsoDate(date);
  return new Date(year, month - 1, day, 0, 0, 0, timeOfDayMs).getTime();
}

/**
 * Identifies the written minute, for session ids. It does not depend on the device's time zone,
 * nor on the seconds, which spreadsheets drop.
 */
export function getMinuteKey({ date, timeOfDayMs }: Timestamp): string {
  return `${date}-${Math.floor(timeOfDayMs / MS_PER_MINUTE)}`;
}

/** Returns ISO 8601 with the device's UTC offset, as in `2027-01-08T06:00:00.000+07:00`. */
export function formatLocalTimestamp(instant: string): string {
  const date = new Date(instant);
  const offsetMs = -Math.round(date.getTimezoneOffset()) * MS_PER_MINUTE;
  const offset =
    (offsetMs < 0 ? "-" : "+") + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return new Date(date.getTime() + offsetMs).toISOString().replace("Z", offset);
}
