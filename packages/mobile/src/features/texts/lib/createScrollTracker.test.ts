import { expect, test } from "vitest";

import { createScrollTracker, FOOTER_NUMBER, HEADER_NUMBER } from "./createScrollTracker";

const PASSAGE_NUMBERS = [17, 18, 24];
const BLOCK_NUMBERS = [HEADER_NUMBER, ...PASSAGE_NUMBERS, FOOTER_NUMBER];
const metrics = { contentHeight: 5000, viewportHeight: 1200 };

function createMeasuredTracker(passageNumber = HEADER_NUMBER, fraction = 0) {
  const tracker = createScrollTracker(PASSAGE_NUMBERS, { passageNumber, fraction });
  for (const number of BLOCK_NUMBERS) tracker.setHeight(number, 1000);
  tracker.restoreOffset();
  return tracker;
}

test("there is no offset until every block is measured", () => {
  const tracker = createScrollTracker(PASSAGE_NUMBERS, { passageNumber: 18, fraction: 0 });
  tracker.setHeight(HEADER_NUMBER, 1000);
  expect(tracker.restoreOffset()).toBeNull();
});

test("the offset includes the fraction of the passage", () => {
  expect(createMeasuredTracker(18, 0.25).restoreOffset()).toBe(2250);
});

test.each([
  [2500, { passageNumber: 18, fraction: 0.5, isAtEnd: false }],
  [3800, { passageNumber: 24, fraction: 0.8, isAtEnd: true }],
  [-60, { passageNumber: HEADER_NUMBER, fraction: 0, isAtEnd: false }],
])("a scroll to %d gives the position %j", (offset, expected) => {
  expect(createMeasuredTracker().trackScroll({ ...metrics, offset })).toEqual(expected);
});

test("the same words stay at the top when every block grows", () => {
  const tracker = createMeasuredTracker();
  tracker.trackScroll({ ...metrics, offset: 2500 });
  for (const number of BLOCK_NUMBERS) tracker.setHeight(number, 2000);
  expect(tracker.restoreOffset()).toBe(5000);
});

test("a scroll that arrives before the new heights is ignored", () => {
  const tracker = createMeasuredTracker(24);
  expect(tracker.trackScroll({ ...metrics, contentHeight: 3000, offset: 1800 })).toBeNull();
});

test("a scroll from the start is tracked once the blocks are measured", () => {
  const tracker = createScrollTracker(PASSAGE_NUMBERS, {
    passageNumber: HEADER_NUMBER,
    fraction: 0,
  });
  tracker.trackScroll({ ...metrics, contentHeight: 3000, offset: 1500 });
  for (const number of BLOCK_NUMBERS) tracker.setHeight(number, 1000);
  tracker.restoreOffset();
  expect(tracker.trackEarlyScroll()).toEqual({ passageNumber: 17, fraction: 0.5, isAtEnd: false });
});

test("a restore that stops at the end of the content is not a scroll by the user", () => {
  expect(createMeasuredTracker(24, 0.9).trackScroll({ ...metrics, offset: 3800 })).toBeNull();
});

test("a hidden screen keeps its measurements", () => {
  const tracker = createMeasuredTracker(18);
  for (const number of BLOCK_NUMBERS) tracker.setHeight(number, 0);
  expect(tracker.restoreOffset()).toBe(2000);
});
