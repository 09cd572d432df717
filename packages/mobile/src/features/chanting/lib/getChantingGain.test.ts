import { expect, test } from "vitest";

import { getChantingGain } from "./getChantingGain";

test.each([
  { volume: 1, distanceMetres: 0, expected: 1 },
  { volume: 1, distanceMetres: 30, expected: 0.5 },
  { volume: 0.5, distanceMetres: 30, expected: 0.25 },
  { volume: 1, distanceMetres: 51, expected: 0.15 },
  { volume: 1, distanceMetres: 200, expected: 0.15 },
  { volume: 0, distanceMetres: 0, expected: 0 },
])(
  "volume $volume at $distanceMetres m gives $expected",
  ({ volume, distanceMetres, expected }) => {
    expect(getChantingGain(volume, distanceMetres)).toBeCloseTo(expected);
  },
);
