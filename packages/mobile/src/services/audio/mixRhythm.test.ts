import { expect, it } from "vitest";

import { mixRhythm } from "./mixRhythm";

it("adds each strike's tail to the next beat, across the end of the loop", () => {
  const loop = new Int16Array(6);
  mixRhythm(loop, Int16Array.of(100, 20, 3, 1), 2);
  expect([...loop]).toEqual([101, 20, 3, 101, 20, 3]);
});
