import { getWeekday, type IsoDate, parseIsoDate } from "@pinegate/calendar/civilDate";
import type { TFunction } from "i18next";

import { createNumberFormatters } from "./createNumberFormatters";
import DATE_FORMATS from "./dateFormats.json";
import type { LanguageCode } from "./languages";

type DateFormats = (typeof DATE_FORMATS)["en"];

export type Formatters = ReturnType<typeof createFormatters>;

function fillPattern(pattern: string, values: Record<string, string>): string {
  return pattern.replace(/\{(\w+)\}/g, (_, name: string) => values[name] ?? "");
}

function getListEntry(pipeSeparatedList: string, index: number): string {
  return pipeSeparatedList.split("|")[index] ?? "";
}

export function createFormatters(language: LanguageCode, t: TFunction, uses24HourClock: boolean) {
  const formats: DateFormats = DATE_FORMATS[language];
  const { formatDigits, formatNumber, formatPercent } = createNumberFormatters(language);

  /** `weekday` is 0 for Sunday through 6 for Saturday. */
  function formatWeekday(weekday: number, width: keyof DateFormats["weekdays"]): string {
    return getListEntry(formats.weekdays[width], weekday);
  }

  function formatDate(date: IsoDate, style: keyof DateFormats["dates"] = "long"): string {
    const { year, month, day } = parseIsoDate(date);
    const { pattern, months } = formats.dates[style];
    return fillPattern(pattern, {
      weekday: formatWeekday(getWeekday(date), "long"),
      day: formatDigits(day),
      month: getListEntry(months, month - 1),
      year: formatDigits(year),
    });
  }

  function formatTime(hour: number, minute: number): string {
    return fillPattern(uses24HourClock ? formats.time24 : formats.time12, {
      hour: uses24HourClock ? formatDigits(hour, 2) : formatDigits(hour % 12 || 12),
      minute: formatDigits(minute, 2),
      dayPeriod: getListEntry(formats.dayPeriods, hour < 12 ? 0 : 1),
    });
  }

  /** Returns the largest units, as in "45 s", "20 min" or "1 h 5 min". */
  function formatDuration(durationSec: number): string {
    if (durationSec < 60) return t("common.units.seconds", { value: Math.floor(durationSec) });
    const hourCount = Math.floor(durationSec / 3600);
    const minuteCount = Math.floor(durationSec / 60) % 60;
    const hours = hourCount > 0 ? t("common.units.hours", { value: hourCount }) : "";
    const minutes = minuteCount > 0 ? t("common.units.minutes", { value: minuteCount }) : "";
    return `${hours} ${minutes}`.trim();
  }

  /** Returns a stopwatch reading, as in "4:05" or "1:04:05". */
  function formatStopwatch(durationSec: number): string {
    const hourCount = Math.floor(durationSec / 3600);
    const minuteCount = Math.floor(durationSec / 60) % 60;
    const seconds = formatDigits(Math.floor(durationSec) % 60, 2);
    if (hourCount === 0) return `${formatDigits(minuteCount)}:${seconds}`;
    return `${formatDigits(hourCount)}:${formatDigits(minuteCount, 2)}:${seconds}`;
  }

  return {
    formatDigits,
    formatNumber,
    formatPercent,
    formatWeekday,
    formatDate,
    formatTime,
    formatDuration,
    formatStopwatch,
  };
}
