import { expect, it } from "vitest";

import { createDoubleTapFilter } from "./createDoubleTapFilter";

const FIRST_TAP = { buttonId: "start", x: 100, y: 700, timeMs: 1000 };
const SECOND_TAP = { buttonId: "pause", x: 104, y: 697, timeMs: 1200 };

it.each([
  ["rejects a double tap that hits another button", SECOND_TAP, false],
  ["accepts a double tap on the same button", { ...SECOND_TAP, buttonId: "start" }, true],
  ["accepts a quick tap at another position", { ...SECOND_TAP, x: 150 }, true],
  ["accepts a later tap at the same position", { ...SECOND_TAP, timeMs: 1600 }, true],
  ["accepts a key press, which has no position", { buttonId: "pause", timeMs: 1200 }, true],
])("%s", (_name, tap, expected) => {
  const acceptTap = createDoubleTapFilter();
  acceptTap(FIRST_TAP);
  expect(acceptTap(tap)).toBe(expected);
});

it("rejects the third tap of a triple tap too", () => {
  const acceptTap = createDoubleTapFilter();
  const taps = [FIRST_TAP, SECOND_TAP, { ...SECOND_TAP, timeMs: 1350 }];
  expect(taps.map(acceptTap)).toEqual([true, false, false]);
});
