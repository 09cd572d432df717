import { expect, test } from "vitest";

import { sumSessionsByDate } from "@/lib/practice/practiceTotals";

import { buildSession } from "../../../../test/fakes/buildSession";
import { buildChartBars, getDefaultMetric } from "./chartBars";

const TOTALS = sumSessionsByDate([
  buildSession({ type: "mala", count: 108, durationSec: 300 }),
  buildSession({ type: "mala", count: 54, durationSec: 100 }),
  buildSession({ type: "meditation", count: null, durationSec: 1200 }),
]);

test.each([
  ["time", [0, 1600]],
  ["mala", [0, 162]],
  ["bow", [0, 0]],
])("sums the %s metric for each date", (metric, expected) => {
  const bars = buildChartBars(["2027-01-07", "2027-01-08"], TOTALS, metric);
  expect(bars.map(({ total }) => total)).toEqual(expected);
});

test("defaults to a count when no session has a duration", () => {
  const totals = sumSessionsByDate([buildSession({ type: "mala", count: 108, durationSec: 0 })]);
  expect(getDefaultMetric(["2027-01-08"], totals)).toBe("mala");
});
