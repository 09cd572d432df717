import { expect, test } from "vitest";

import { buildSession } from "../../../../test/fakes/buildSession";
import { hasKnownStartTime } from "./hasKnownStartTime";
import { createBlankSession } from "./sessionForm";

const MORNING_MS = new Date(2027, 0, 8, 9, 13).getTime();
const NOON_MS = new Date(2027, 0, 8, 12).getTime();

test.each(["2027-01-07", "2027-01-08"])("a manual entry for %s has no known start time", (date) => {
  expect(hasKnownStartTime(createBlankSession("id", date, MORNING_MS))).toBe(false);
});

test.each([
  [0, false],
  [1, true],
])("a start %i ms after noon is known: %s", (offsetMs, expected) => {
  const session = buildSession({ startedAt: new Date(NOON_MS + offsetMs).toISOString() });
  expect(hasKnownStartTime(session)).toBe(expected);
});
