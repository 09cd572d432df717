import { expect, it } from "vitest";

import { buildRingGeometry, getBeadCount, getCountedBeadCount } from "./ringGeometry";

it.each([
  [21, 21],
  [27, 27],
  [54, 54],
  [108, 108],
  [1080, 108],
  [null, 108],
])("draws goal %s with %i beads", (goal, expectedCount) => {
  const { sections } = buildRingGeometry(getBeadCount(goal));
  expect(sections.flatMap(({ beads }) => beads)).toHaveLength(expectedCount);
});

it.each([
  [0, 0],
  [107, 107],
  [108, 108],
  [109, 1],
  [250, 34],
])("shows a total of %i as %i counted beads of 108", (totalCount, expectedCount) => {
  expect(getCountedBeadCount(totalCount, 108)).toBe(expectedCount);
});
