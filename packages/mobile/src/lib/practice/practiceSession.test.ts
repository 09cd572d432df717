import { getLocalEpochMs } from "@pinegate/calendar/civilDate";
import { expect, test } from "vitest";

import { getPracticeDate } from "./practiceSession";

test.each([
  [23, 50, 0, "2027-01-06"],
  [0, 30, 0, "2027-01-06"],
  [0, 30, 3, "2027-01-05"],
  [2, 59, 3, "2027-01-05"],
  [3, 0, 3, "2027-01-06"],
])("6 January at %i:%i with dayEndHour %i belongs to %s", (hour, minute, dayEndHour, expected) => {
  expect(getPracticeDate(getLocalEpochMs("2027-01-06", hour, minute), dayEndHour)).toBe(expected);
});
