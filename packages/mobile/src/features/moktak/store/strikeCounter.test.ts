import { setImmediate } from "node:timers/promises";

import { expect, it } from "vitest";

import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { readLogAfterRestart } from "../../../../test/fakes/readLogAfterRestart";
import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { createStrikeCounter } from "./strikeCounter";

async function playStrikes(timesSec: number[]) {
  const storage = createFakeStorage();
  const runtime = createTestRuntime({ storage });
  const counter = createStrikeCounter(runtime);
  for (const timeSec of timesSec) counter.addStrikes(1, Date.UTC(2027, 0, 8) + timeSec * 1000);
  await setImmediate();
  return { storage, runtime, counter };
}

it("logs a run of 10 s when it finishes", async () => {
  const { runtime, counter } = await playStrikes([0, 5, 10]);
  await counter.finishCounting();
  const { sessions } = await runtime.practiceLog.readAllSessions();
  expect(sessions).toMatchObject([{ type: "moktak", count: 3, durationSec: 10 }]);
});

it("does not log a run of 9.9 s", async () => {
  const { storage, counter } = await playStrikes([0, 5, 9.9]);
  expect(await counter.finishCounting()).toBe(false);
  expect(await readLogAfterRestart(storage)).toEqual([]);
});

it("logs an unfinished run after the process is killed", async () => {
  const { storage } = await playStrikes([0, 10, 12]);
  expect(await readLogAfterRestart(storage)).toMatchObject([{ count: 3, durationSec: 12 }]);
});

it("starts a new run after more than 60 s of silence", async () => {
  const { storage } = await playStrikes([0, 15, 76, 80, 96]);
  expect(await readLogAfterRestart(storage)).toMatchObject([
    { count: 2, durationSec: 15 },
    { count: 3, durationSec: 20 },
  ]);
});
