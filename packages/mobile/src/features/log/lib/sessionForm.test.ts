import { expect, test } from "vitest";

import { buildSession } from "../../../../test/fakes/buildSession";
import { applySessionForm, createSessionForm } from "./sessionForm";

const ORIGINAL = buildSession({ durationSec: 42, phraseId: "buddho" });

function editSession(changes) {
  return applySessionForm({ ...createSessionForm(ORIGINAL), ...changes }, ORIGINAL);
}

test("an untouched form returns the same session", () => {
  expect(editSession({})).toEqual({ session: ORIGINAL });
});

test("a count in Thai digits is accepted", () => {
  expect(editSession({ countText: "๒๑๖" }).session.count).toBe(216);
});

test("changing the date moves the start with it", () => {
  expect(editSession({ localDate: "2026-12-31" }).session.startedAt).toBe(
    "2026-12-31T06:00:00.000Z",
  );
});

test("changing to a timed type drops the count, goal and phrase", () => {
  expect(editSession({ type: "meditation", minutesText: "20" }).session).toMatchObject({
    count: null,
    goal: null,
    phraseId: null,
    durationSec: 1200,
  });
});

test.each([
  [{ countText: "0" }, ["count"]],
  [{ minutesText: "1441" }, ["minutes"]],
  [{ countText: "", minutesText: "x" }, ["count", "minutes"]],
  [{ type: "meditation", minutesText: "" }, ["minutes"]],
])("%j has the invalid fields %j", (changes, invalidFields) => {
  expect(editSession(changes)).toEqual({ invalidFields });
});
