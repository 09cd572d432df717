import * as fc from "fast-check";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createFakeStorage } from "../../test/fakes/fakeStorage";
import { readLogAfterRestart } from "../../test/fakes/readLogAfterRestart";
import { createTestRuntime } from "../../test/fakes/testRuntime";
import { createRoundCounter } from "./roundCounter";

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 0, 8, 6) }));
afterEach(() => void vi.useRealTimers());

function createFixture(goal: number | null, storage = createFakeStorage()) {
  const runtime = createTestRuntime({ storage });
  const counter = createRoundCounter(runtime, { type: "mala", goal, phraseId: "mani" });

  async function tapTimes(tapCount: number, intervalMs = 1000): Promise<void> {
    for (let index = 0; index < tapCount; index += 1) {
      counter.incrementCount(Date.now());
      await vi.advanceTimersByTimeAsync(intervalMs);
    }
  }

  async function readSessions() {
    await vi.runAllTimersAsync();
    return (await runtime.practiceLog.readAllSessions()).sessions;
  }

  function delayWrites(delayMs: number): void {
    storage.interceptors.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  return { runtime, storage, counter, tapTimes, readSessions, delayWrites };
}

describe("rounds", () => {
  it("logs a session when the goal is reached", async () => {
    const { tapTimes, readSessions } = createFixture(21);
    await tapTimes(21);
    expect(await readSessions()).toMatchObject([
      {
        type: "mala",
        count: 21,
        goal: 21,
        phraseId: "mani",
        durationSec: 20,
        localDate: "2027-01-08",
      },
    ]);
  });

  it("starts the next round from zero", async () => {
    const { counter, tapTimes } = createFixture(21);
    await tapTimes(23);
    expect(counter.store.getState()).toEqual({ totalCount: 23, count: 2, roundCount: 1 });
  });

  it("logs an unfinished round when counting finishes", async () => {
    const { counter, tapTimes, readSessions } = createFixture(21);
    await tapTimes(26);
    await counter.finishCounting();
    expect(await readSessions()).toMatchObject([{ count: 21 }, { count: 5 }]);
  });

  it("logs nothing for a count of zero", async () => {
    const { counter, readSessions } = createFixture(21);
    expect(await counter.finishCounting()).toBe(false);
    expect(await readSessions()).toEqual([]);
  });

  it("dates a round that crosses midnight by its start", async () => {
    vi.setSystemTime(new Date(2027, 0, 8, 23, 59, 50));
    const { tapTimes, readSessions } = createFixture(21);
    await tapTimes(21);
    expect(await readSessions()).toMatchObject([{ count: 21, localDate: "2027-01-08" }]);
  });

  it("logs a round left open overnight on both dates", async () => {
    const { tapTimes, readSessions } = createFixture(21);
    await tapTimes(5);
    vi.setSystemTime(new Date(2027, 0, 9, 6));
    await tapTimes(16);
    expect(await readSessions()).toMatchObject([
      { count: 5, durationSec: 4, localDate: "2027-01-08" },
      { count: 16, durationSec: 15, localDate: "2027-01-09" },
    ]);
  });

  it("keeps the duration when the clock moves backwards", async () => {
    const { tapTimes, readSessions } = createFixture(3);
    await tapTimes(2);
    vi.setSystemTime(new Date(2027, 0, 8, 5));
    await tapTimes(1);
    expect(await readSessions()).toMatchObject([{ count: 3, durationSec: 1 }]);
  });
});

describe("undo", () => {
  it("reopens a completed round", async () => {
    const { counter, tapTimes, readSessions } = createFixture(21);
    await tapTimes(22);
    counter.undoCount();
    counter.undoCount();
    expect(counter.store.getState()).toMatchObject({ count: 20, roundCount: 0 });
    expect(await readSessions()).toMatchObject([{ count: 20 }]);
  });

  it("logs a round once when it completes a second time", async () => {
    const { counter, tapTimes, readSessions } = createFixture(21);
    await tapTimes(21);
    counter.undoCount();
    await tapTimes(1);
    expect(await readSessions()).toMatchObject([{ count: 21 }]);
  });

  it("removes a logged round that is undone to zero", async () => {
    const { counter, tapTimes, readSessions } = createFixture(3);
    await tapTimes(3);
    for (let index = 0; index < 4; index += 1) counter.undoCount();
    expect(counter.store.getState().totalCount).toBe(0);
    expect(await readSessions()).toEqual([]);
  });
});

describe("durability", () => {
  it.each([null, 108])(
    "stores 250 taps at 12 a second within 1 s, with 200 ms writes and goal %s",
    async (goal) => {
      const { storage, tapTimes, delayWrites } = createFixture(goal);
      delayWrites(200);
      await tapTimes(250, 83);
      await vi.advanceTimersByTimeAsync(900);
      const counts = (await readLogAfterRestart(storage)).map(({ count }) => count);
      expect(counts).toEqual(goal === null ? [250] : [108, 108, 34]);
    },
  );

  it("logs every round after a failed write is retried", async () => {
    const { runtime, storage, counter, tapTimes, readSessions } = createFixture(21);
    storage.interceptors.beforeWrite = () => Promise.reject(new Error("disk I/O error"));
    await tapTimes(26);
    expect(await counter.finishCounting()).toBe(false);
    storage.interceptors.beforeWrite = () => undefined;
    await runtime.storageHealth.retryFailures();
    expect(await readSessions()).toMatchObject([{ count: 21 }, { count: 5 }]);
  });

  it("logs exactly the counted total over random taps, undos, resets, breaks and kills", async () => {
    const actionArbitrary = fc.constantFrom(
      "tap",
      "tap",
      "tap",
      "tap",
      "undo",
      "undo",
      "reset",
      "break",
      "kill",
    );
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 40 }),
      async (actions) => {
        let fixture = createFixture(3);
        let expectedCount = 0;
        for (const action of [...actions, "kill"]) {
          const { counter, storage, tapTimes, delayWrites } = fixture;
          delayWrites(50);
          if (action === "tap") {
            expectedCount += 1;
            await tapTimes(1, 20);
          } else if (action === "undo") {
            expectedCount -= Math.min(1, counter.store.getState().totalCount);
            counter.undoCount();
          } else if (action === "reset") {
            void counter.finishCounting();
          } else if (action === "break") {
            await vi.advanceTimersByTimeAsync(3_600_000);
          } else {
            await vi.runAllTimersAsync();
            fixture = createFixture(3, createFakeStorage(storage.entries));
            await fixture.runtime.recorder.recoverDrafts();
          }
        }
        const counts = (await fixture.readSessions()).map(({ count }) => count ?? 0);
        expect(counts).not.toContain(0);
        expect(counts.reduce((sum, count) => sum + count, 0)).toBe(expectedCount);
      },
    );
    await fc.assert(property, { seed: 108, numRuns: 100 });
  });
});
