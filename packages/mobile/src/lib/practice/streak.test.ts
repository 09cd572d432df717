import { addDays } from "@pinegate/calendar/civilDate";
import { expect, test } from "vitest";

import { computeStreaks } from "./streak";

function listDatesEndingOn(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, -index));
}

const MONDAY = "2027-01-04";
const TEN_DAYS = listDatesEndingOn(MONDAY, 10);

test.each([
  ["no sessions", [], MONDAY, 0, 0],
  ["one day", [MONDAY], MONDAY, 1, 1],
  ["a run across the new year", TEN_DAYS, MONDAY, 10, 10],
  ["a run that ended yesterday", TEN_DAYS, "2027-01-05", 10, 10],
  ["a run extended today", [...TEN_DAYS, "2027-01-05"], "2027-01-05", 11, 11],
  ["a missed day", TEN_DAYS, "2027-01-06", 0, 10],
  ["a new run after a gap", [...TEN_DAYS, "2027-01-06"], "2027-01-06", 1, 10],
  ["a date after today, from travelling west", TEN_DAYS, "2027-01-03", 9, 10],
  ["a 30-year run", listDatesEndingOn(MONDAY, 11_000), MONDAY, 11_000, 11_000],
])("computes streaks for %s", (_name, dates, today, current, longest) => {
  expect(computeStreaks(dates, today)).toEqual({ current, longest });
});
