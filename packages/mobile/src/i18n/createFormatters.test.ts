import { expect, test } from "vitest";

import { createFormatters } from "./createFormatters";
import { LANGUAGE_CODES } from "./languages";

function createTestFormatters(language, uses24HourClock = true) {
  return createFormatters(
    language,
    (key, { value }) => `${value} ${key.split(".").at(-1)}`,
    uses24HourClock,
  );
}

test.each([
  ["en", "7 January 2027"],
  ["ru", "7 января 2027 г."],
  ["ja", "2027年1月7日"],
  ["ko", "2027년 1월 7일"],
  ["th", "7 มกราคม 2027"],
  ["my", "၂၀၂၇ ခုနှစ် ဇန်နဝါရီလ ၇ ရက်"],
  ["si", "2027 ජනවාරි 7"],
  ["bo", "ཕྱི་ལོ་2027 ཟླ་1 ཚེས་7"],
])("formats a Gregorian date in %s", (language, expected) => {
  expect(createTestFormatters(language).formatDate("2027-01-07").replace(/\s/g, " ")).toBe(
    expected,
  );
});

test.each(LANGUAGE_CODES)("%s has twelve distinct month titles", (language) => {
  const { formatDate } = createTestFormatters(language);
  const dates = Array.from(
    { length: 12 },
    (_, index) => `2027-${String(index + 1).padStart(2, "0")}-01`,
  );
  expect(new Set(dates.map((date) => formatDate(date, "monthYear"))).size).toBe(12);
});

test.each([
  [19, true, "19:05"],
  [19, false, "7:05 pm"],
  [0, false, "12:05 am"],
  [12, false, "12:05 pm"],
])("formats hour %i with uses24HourClock %s", (hour, uses24HourClock, expected) => {
  expect(createTestFormatters("en", uses24HourClock).formatTime(hour, 5).replace(/\s/g, " ")).toBe(
    expected,
  );
});

test.each([
  [59, "59 seconds"],
  [60, "1 minutes"],
  [3600, "1 hours"],
  [3900, "1 hours 5 minutes"],
])("splits %i seconds into units", (durationSec, expected) => {
  expect(createTestFormatters("en").formatDuration(durationSec)).toBe(expected);
});
