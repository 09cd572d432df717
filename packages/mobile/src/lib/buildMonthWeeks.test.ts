import { expect, test } from "vitest";

import { buildMonthWeeks } from "./buildMonthWeeks";

test.each([
  [0, 4],
  [1, 3],
  [6, 5],
])("with firstWeekday %i, Thursday 7 January 2027 is in column %i", (firstWeekday, expected) => {
  expect(buildMonthWeeks("2027-01", firstWeekday).flat().indexOf("2027-01-07") % 7).toBe(expected);
});

test.each([
  ["2027-02", 1, 4],
  ["2027-01", 1, 5],
  ["2027-01", 0, 6],
])("%s with firstWeekday %i has %i rows", (month, firstWeekday, expected) => {
  expect(buildMonthWeeks(month, firstWeekday)).toHaveLength(expected);
});
