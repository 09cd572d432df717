import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createAudioService } from "@/services/audio/audioService";

import { createFakeAudioDriver } from "../../../../test/fakes/fakeAudioDriver";
import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { createAutoRhythm } from "./autoRhythm";
import { createStrikeCounter } from "./strikeCounter";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startAutoRhythm(bpm: number, driver = createFakeAudioDriver()) {
  const counter = createStrikeCounter(createTestRuntime());
  const autoRhythm = createAutoRhythm(createAudioService(driver), counter);
  autoRhythm.startRhythm(bpm, vi.fn());
  return { driver, autoRhythm, getStrikeCount: () => counter.store.getState().run?.count };
}

it.each([30, 97, 180])("counts ten minutes at %i BPM without drift", async (bpm) => {
  const { getStrikeCount } = startAutoRhythm(bpm);
  await vi.advanceTimersByTimeAsync(599_900);
  expect(getStrikeCount()).toBe(10 * bpm);
});

it("continues the run with one player after a change of tempo", async () => {
  const { driver, autoRhythm, getStrikeCount } = startAutoRhythm(60);
  await vi.advanceTimersByTimeAsync(9900);
  autoRhythm.startRhythm(120, vi.fn());
  await vi.advanceTimersByTimeAsync(9900);
  expect(getStrikeCount()).toBe(30);
  expect(driver.players.size).toBe(1);
});

it("counts no strikes while a call interrupts playback", async () => {
  const { driver, getStrikeCount } = startAutoRhythm(30);
  await vi.advanceTimersByTimeAsync(8500);
  driver.beginInterruption();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(getStrikeCount()).toBe(5);
});

it("releases its player when stopped", async () => {
  const { driver, autoRhythm } = startAutoRhythm(60);
  await vi.advanceTimersByTimeAsync(1000);
  autoRhythm.stopRhythm();
  expect(driver.players.size).toBe(0);
});

it("clears its timers when stopped", async () => {
  const { autoRhythm } = startAutoRhythm(60);
  await vi.advanceTimersByTimeAsync(1000);
  autoRhythm.stopRhythm();
  expect(vi.getTimerCount()).toBe(0);
});

it("reports a player that fails to load", async () => {
  const driver = createFakeAudioDriver();
  driver.createRhythmPlayer = () => Promise.reject(new Error("cache directory is full"));
  const { autoRhythm } = startAutoRhythm(60, driver);
  await vi.advanceTimersByTimeAsync(1000);
  expect(autoRhythm.store.getState().status).toBe("failed");
});
