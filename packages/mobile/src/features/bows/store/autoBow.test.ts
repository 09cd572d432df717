import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createRoundCounter } from "@/store/roundCounter";

import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { createAutoBow } from "./autoBow";

const START_MS = Date.UTC(2027, 0, 8);

beforeEach(() => void vi.useFakeTimers({ now: START_MS }));
afterEach(() => void vi.useRealTimers());

function startAutoBow(goal: number) {
  const counter = createRoundCounter(createTestRuntime(), { type: "bow", goal, phraseId: null });
  const autoBow = createAutoBow(counter);
  const cueTimesSec: number[] = [];
  const options = {
    leadInSec: 5,
    getPaceSec: vi.fn(() => 6),
    onBow: () => void cueTimesSec.push((Date.now() - START_MS) / 1000),
  };
  autoBow.startBowing(options);
  return { counter, autoBow, options, cueTimesSec };
}

it("counts the lead-in down in whole seconds", () => {
  const { autoBow } = startAutoBow(3);
  vi.advanceTimersByTime(2000);
  expect(autoBow.store.getState()).toEqual({ status: "running", leadInSec: 3 });
});

it("bows at the pace after the lead-in", () => {
  const { cueTimesSec } = startAutoBow(3);
  vi.advanceTimersByTime(60_000);
  expect(cueTimesSec).toEqual([5, 11, 17]);
});

it("stops at the goal", () => {
  const { autoBow } = startAutoBow(3);
  vi.advanceTimersByTime(60_000);
  expect(autoBow.store.getState().status).toBe("off");
});

it("does not drift when every tick is 300 ms late", () => {
  const { autoBow, cueTimesSec } = startAutoBow(1080);
  while (autoBow.store.getState().status === "running") {
    vi.setSystemTime(Date.now() + 300);
    vi.advanceTimersToNextTimer();
  }
  expect(cueTimesSec).toHaveLength(1080);
  expect(cueTimesSec.at(-1)).toBeCloseTo(5 + 1079 * 6 + 0.3);
});

it("counts the bows that were due during a stall, with one cue", () => {
  const { counter, cueTimesSec } = startAutoBow(108);
  vi.setSystemTime(START_MS + 29_000);
  vi.advanceTimersToNextTimer();
  expect(counter.store.getState().count).toBe(5);
  expect(cueTimesSec).toEqual([30]);
});

it("does not count past the goal after a stall", () => {
  const { counter } = startAutoBow(21);
  vi.setSystemTime(START_MS + 3_600_000);
  vi.runAllTimers();
  expect(counter.store.getState().totalCount).toBe(21);
});

it("counts nothing while paused, and resumes after a new lead-in", () => {
  const { autoBow, options, cueTimesSec } = startAutoBow(3);
  vi.advanceTimersByTime(10_000);
  autoBow.pauseBowing();
  vi.advanceTimersByTime(90_000);
  autoBow.startBowing(options);
  vi.runAllTimers();
  expect(cueTimesSec).toEqual([5, 105, 111]);
});

it("applies a new pace after the current bow", () => {
  const { options, cueTimesSec } = startAutoBow(3);
  vi.advanceTimersByTime(6000);
  options.getPaceSec.mockReturnValue(20);
  vi.runAllTimers();
  expect(cueTimesSec).toEqual([5, 11, 31]);
});
