// Extracts CLDR's Gregorian names and patterns from Node's Intl. Hermes follows the system
// calendar and numbering inconsistently, so the app formats dates from this table instead.
import { writeFileSync } from "node:fs";

import { LANGUAGE_CODES, type LanguageCode } from "../src/i18n/languages";
import { DATE_FORMAT_OVERRIDES, type DateStyle } from "./dateFormatOverrides";

type Options = Intl.DateTimeFormatOptions;

const DATE_STYLES: Record<DateStyle, Options> = {
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  long: { day: "numeric", month: "long", year: "numeric" },
  dayMonth: { day: "numeric", month: "long" },
  monthYear: { month: "long", year: "numeric" },
};
const PLACEHOLDER_TYPES = ["weekday", "day", "year", "hour", "minute", "dayPeriod"];
const MONTH_SAMPLES = Array.from({ length: 12 }, (_, index) => Date.UTC(2023, index, 15));
const WEEKDAY_SAMPLES = Array.from({ length: 7 }, (_, index) => Date.UTC(2023, 0, 1 + index));

function buildFormats(language: LanguageCode) {
  const override = DATE_FORMAT_OVERRIDES[language] ?? {};
  const locale = language === "en" ? "en-GB" : language;

  function formatParts(epochMs: number, options: Options) {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      calendar: "gregory",
      timeZone: "UTC",
    });
    return format.formatToParts(epochMs);
  }

  function getPart(epochMs: number, options: Options, type: string) {
    return formatParts(epochMs, options).find((part) => part.type === type)?.value;
  }

  function buildPattern(options: Options): string {
    return formatParts(0, options)
      .map(({ type, value }) =>
        type === "month" || PLACEHOLDER_TYPES.includes(type) ? `{${type}}` : value,
      )
      .join("");
  }

  function buildDateStyle(style: DateStyle) {
    const options = DATE_STYLES[style];
    const pattern = override.patterns?.[style] ?? buildPattern(options);
    const months =
      override.months ?? MONTH_SAMPLES.map((sample) => getPart(sample, options, "month")).join("|");
    const startsTitle = style === "monthYear" && pattern.startsWith("{month}");
    return {
      pattern,
      months: startsTitle ? months.replace(/(^|\|)./g, (initial) => initial.toUpperCase()) : months,
    };
  }

  function listWeekdays(weekday: Options["weekday"]): string {
    return WEEKDAY_SAMPLES.map((sample) => getPart(sample, { weekday }, "weekday")).join("|");
  }

  const clock12: Options = { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
  const styles = Object.keys(DATE_STYLES) as DateStyle[];
  return {
    digits:
      override.digits ??
      new Intl.NumberFormat(locale, { useGrouping: false, minimumIntegerDigits: 10 }).format(
        123456789,
      ),
    dates: Object.fromEntries(styles.map((style) => [style, buildDateStyle(style)])),
    weekdays: {
      // The non-breaking tsheg keeps the syllables of a Tibetan weekday on one line.
      long: listWeekdays("long").replaceAll("\u0f0b", "\u0f0c"),
      short: listWeekdays("short"),
      narrow: override.narrowWeekdays ?? listWeekdays("narrow"),
    },
    time12: override.time12 ?? buildPattern(clock12),
    time24: buildPattern({ ...clock12, hourCycle: "h23" }),
    dayPeriods: [9, 15]
      .map((hour) => getPart(Date.UTC(2023, 0, 1, hour), clock12, "dayPeriod"))
      .join("|"),
  };
}

const formats = Object.fromEntries(LANGUAGE_CODES.map((code) => [code, buildFormats(code)]));
writeFileSync(
  new URL("../src/i18n/dateFormats.json", import.meta.url),
  `${JSON.stringify(formats, null, 2)}\n`,
);
