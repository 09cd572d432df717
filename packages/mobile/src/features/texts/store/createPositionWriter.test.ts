import { expect, test } from "vitest";

import { READING_POSITIONS_DOCUMENT } from "@/store/readingPositions";

import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { createPositionWriter } from "./createPositionWriter";

async function listSavedNumbers(linkedPassageNumber, scrolledNumbers) {
  const runtime = createTestRuntime();
  const writer = createPositionWriter(runtime, linkedPassageNumber);
  for (const passageNumber of scrolledNumbers) {
    writer.queuePosition({ textItemId: "dhp-01", passageNumber, fraction: 0, isAtEnd: false });
  }
  writer.flushPosition();
  const positions = runtime.getDocument(READING_POSITIONS_DOCUMENT);
  await positions.synchronize();
  return positions.getValue().map(({ passageNumber }) => passageNumber);
}

test("opening a text saves its start", async () => {
  expect(await listSavedNumbers(undefined, [0])).toEqual([0]);
});

test("scrolling around a linked passage saves nothing", async () => {
  expect(await listSavedNumbers(10, [10, 11, 8])).toEqual([]);
});

test("reading on from a linked passage saves the last position", async () => {
  expect(await listSavedNumbers(10, [10, 14, 11])).toEqual([11]);
});
