import { expect, test } from "vitest";

import { normalizeCell } from "./cellValues";
import { parseTimestamp, toEpochMs } from "./timestamp";

function parseAsUtc(text: string): string | null {
  const timestamp = parseTimestamp(normalizeCell(text), "monthFirst");
  return timestamp && new Date(toEpochMs(timestamp, "utc")).toISOString();
}

test.each([
  "03/14/2025 19:05:00",
  "3/14/25 19:05",
  "3/14/2025 7:05:00\u202fPM",
  "3/14/2025, 7:05 p. m.",
  "2025-03-14T19:05:00.000Z",
  "2025-03-15T00:50:00+05:45",
  "2025-03-14 12:05:00 -0700",
  "2025/3/14 下午 07:05:00",
  "2025. 3. 14. 오후 7:05:00",
  "2025年3月14日 １９：０５",
  "2025.03.14 19.05.00",
  "\u200f٢٠٢٥-٠٣-١٤ ١٩:٠٥",
  "๓/๑๔/๒๕๖๘ ๑๙:๐๕",
  "14-Mar-25 19:05",
  "Friday, March 14th, 2025 at 7:05 PM",
  "45730,795138889",
])("parses %s", (text) => {
  expect(parseAsUtc(text)).toBe("2025-03-14T19:05:00.000Z");
});

test.each([
  ["3/14/2025 12:05 AM", "2025-03-14T00:05:00.000Z"],
  ["3/14/2025 12:05 PM", "2025-03-14T12:05:00.000Z"],
  ["3/14/2025", "2025-03-14T12:00:00.000Z"],
])("parses %s as %s", (text, expected) => {
  expect(parseAsUtc(text)).toBe(expected);
});

test.each([
  "2/30/2025 10:00",
  "3/14/2025 24:10",
  "3/14/2025 10:61",
  "3/14/2025 19:05 PM",
  "3/14/2025 7:05 EST",
  "3/14",
  "########",
])("rejects %s", (text) => {
  expect(parseAsUtc(text)).toBeNull();
});
