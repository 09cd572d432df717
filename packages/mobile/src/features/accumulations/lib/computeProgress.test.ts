import { expect, it } from "vitest";

import type { PracticeSession } from "@/lib/practice/practiceSession";
import { sumSessionsByDate } from "@/lib/practice/practiceTotals";
import type { Accumulation } from "@/store/accumulations";

import { buildSession } from "../../../../test/fakes/buildSession";
import { computeProgress } from "./computeProgress";

const TODAY = "2027-01-08";

function getProgress(sessions: Partial<PracticeSession>[], overrides: Partial<Accumulation> = {}) {
  const accumulation = {
    id: "a",
    phraseId: "mani",
    targetCount: 1000,
    openingCount: 0,
    startDate: "2027-01-06",
    ...overrides,
  };
  const totalsByDate = sumSessionsByDate(
    sessions.map((session) =>
      buildSession({ phraseId: "mani", count: 100, localDate: TODAY, ...session }),
    ),
  );
  return computeProgress(accumulation, totalsByDate, TODAY);
}

it("adds the sessions from the start date on to the opening count", () => {
  const sessions = [{ localDate: "2027-01-05" }, { localDate: "2027-01-06" }];
  expect(getProgress(sessions, { openingCount: 250 })).toMatchObject({
    count: 350,
    remainingCount: 650,
  });
});

it.each([
  ["mani", 100],
  [null, 21],
])("counts only the sessions for phraseId %s", (phraseId, expectedCount) => {
  const sessions = [
    { count: 100 },
    { phraseId: "tara", count: 54 },
    { type: "bow" as const, phraseId: null, count: 21 },
  ];
  expect(getProgress(sessions, { phraseId }).count).toBe(expectedCount);
});

it("forecasts the same date before and after today's usual practice", () => {
  const earlierSessions = [{ localDate: "2027-01-06" }, { localDate: "2027-01-07" }];
  expect(getProgress(earlierSessions).finishDate).toBe("2027-01-15");
  expect(getProgress([...earlierSessions, { localDate: TODAY }]).finishDate).toBe("2027-01-15");
});

it("forecasts from the first day's practice", () => {
  expect(getProgress([{ count: 500 }], { startDate: TODAY }).finishDate).toBe("2027-01-09");
});

it("averages over the last 30 days, including days without practice", () => {
  const sessions = [{ localDate: "2026-12-09" }, { localDate: "2026-12-10" }, { count: 200 }];
  expect(getProgress(sessions, { startDate: "2026-01-01" }).dailyAverage).toBe(10);
});

it.each([
  ["there is no practice", [], {}],
  ["the target is passed", [{ count: 1080 }], {}],
  ["it is more than a century away", [{ count: 1 }], { targetCount: 100_000_000 }],
])("has no finish date when %s", (_, sessions, overrides) => {
  expect(getProgress(sessions, overrides).finishDate).toBeNull();
});
