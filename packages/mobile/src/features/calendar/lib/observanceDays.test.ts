import { expect, test } from "vitest";

import { listObservanceDays, listRetreats, listUpcomingDays } from "./observanceDays";

test("upcoming days are the next four, from today, and the next festival", () => {
  const dates = listUpcomingDays("thailand", "2027-01-07").map(({ date }) => date);
  expect(dates).toEqual(["2027-01-07", "2027-01-15", "2027-01-22", "2027-01-30", "2027-02-21"]);
});

test("a festival among the next four days adds no fifth", () => {
  expect(listUpcomingDays("thailand", "2027-02-15")).toHaveLength(4);
});

test("upcoming days stop at the end of the supported range", () => {
  expect(listUpcomingDays("thailand", "2050-12-20").at(-1)?.date).toMatch(/^2050-12-/);
});

test.each([
  ["1999-12-01", "1999-12-31"],
  ["2051-01-01", "2051-01-31"],
])("%s to %s has no observances", (from, to) => {
  expect(listObservanceDays("thailand", from, to)).toEqual([]);
});

test.each([
  ["2027-06-01", "2027-06-30", 0],
  ["2027-07-01", "2027-07-31", 1],
  ["2027-08-01", "2027-08-31", 1],
  ["2027-10-01", "2027-10-31", 1],
])("%s to %s overlaps %i Thai retreats", (from, to, expectedCount) => {
  expect(listRetreats("thailand", from, to)).toHaveLength(expectedCount);
});
