import { expect, it } from "vitest";

import { decodeDeltas, encodeDeltas } from "./deltaEncoding";

it("a round trip rounds each component to the precision", () => {
  const tuples = [
    [0.1, -3],
    [1.3, 2.6],
    [-0.7, 2.4],
  ];
  expect([...decodeDeltas(encodeDeltas(tuples, 0.5))]).toEqual([0, -3, 1.5, 2.5, -0.5, 2.5]);
});

it("rounding errors do not accumulate", () => {
  const tuples = Array.from({ length: 1001 }, (_, index) => [index * 0.4]);
  expect(decodeDeltas(encodeDeltas(tuples, 1)).at(-1)).toBe(400);
});
