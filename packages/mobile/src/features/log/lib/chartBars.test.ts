import { expect, test } from "vitest";

import { sumSessionsByDate } from "@/lib/practice/practiceTotals";

import { buildSession } from "../../../../test/fakes/buildSession";
import { buildChartBars } from "./chartBars";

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
