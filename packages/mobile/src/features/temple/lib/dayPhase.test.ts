import { expect, it } from "vitest";

import { countCompletedBlends, DAY_PHASES, getPhaseWeight } from "./dayPhase";

it.each([
  [0, "night"],
  [4.75, "night"],
  [5.25, "dawn"],
  [6.75, "dawn"],
  [7.25, "day"],
  [16.75, "day"],
  [17.25, "dusk"],
  [18.75, "dusk"],
  [19.25, "night"],
  [23.99, "night"],
] as const)("hour %d is wholly %s", (localHour, phase) => {
  expect(getPhaseWeight(phase, localHour)).toBe(1);
});

it.each([
  [5, "dawn"],
  [7, "day"],
  [17, "dusk"],
  [19, "night"],
] as const)("hour %d is halfway into %s", (localHour, phase) => {
  expect(getPhaseWeight(phase, localHour)).toBe(0.5);
});

it("the weights sum to 1 at every minute", () => {
  for (let minute = 0; minute < 24 * 60; minute++) {
    expect(
      DAY_PHASES.reduce((sum, phase) => sum + getPhaseWeight(phase, minute / 60), 0),
    ).toBeCloseTo(1);
  }
});

it.each([
  [4.75, 0],
  [5, 0.5],
  [7.25, 2],
  [16.75, 2],
  [19.25, 4],
])("by hour %d, %d blends are complete", (localHour, expected) => {
  expect(countCompletedBlends(localHour)).toBe(expected);
});
