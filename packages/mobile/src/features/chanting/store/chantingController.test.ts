import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { createAudioService } from "@/services/audio/audioService";
import type { Settings } from "@/store/settings";

import { createFakeAudioDriver } from "../../../../test/fakes/fakeAudioDriver";
import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { getChantingController } from "./chantingController";

const COURTYARD_DISTANCE_METRES = 30;

async function enterCourtyard() {
  const driver = createFakeAudioDriver();
  const runtime = createTestRuntime({ audio: createAudioService(driver) });
  const controller = getChantingController(runtime);

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await runtime.settings.update((current) => ({ ...current, ...changes }));
    await vi.advanceTimersByTimeAsync(0);
  }

  controller.setHallDistance(COURTYARD_DISTANCE_METRES);
  controller.setTempleVisible(true);
  await updateSettings({ chantingVolume: 0.8 });
  const getAudibleVolumes = () => driver.listAudiblePlayers().map(({ state }) => state.volume);
  return { driver, controller, updateSettings, getAudibleVolumes };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("acceptance check 6, on a silenced device", () => {
  test("chanting is inaudible in the courtyard", async () => {
    const { driver, getAudibleVolumes } = await enterCourtyard();
    expect(getAudibleVolumes()).toEqual([0.4]);
    driver.device.isSilenced = true;
    expect(getAudibleVolumes()).toEqual([]);
  });

  test("private listening is audible", async () => {
    const { driver, updateSettings, getAudibleVolumes } = await enterCourtyard();
    driver.device.isSilenced = true;
    await updateSettings({ backgroundAudio: true });
    expect(getAudibleVolumes()).toEqual([0.4]);
  });

  test("private listening continues in the background", async () => {
    const { driver, controller, updateSettings, getAudibleVolumes } = await enterCourtyard();
    driver.device.isSilenced = true;
    await updateSettings({ backgroundAudio: true });

    driver.enterBackground();
    controller.setTempleVisible(false);
    await vi.advanceTimersByTimeAsync(600_000);

    expect(getAudibleVolumes()).toEqual([0.8]);
  });
});

test("stops when the temple is hidden", async () => {
  const { driver, controller } = await enterCourtyard();
  controller.setTempleVisible(false);
  expect(driver.players.size).toBe(0);
});

test("turning chanting off also stops private listening", async () => {
  const { driver, updateSettings } = await enterCourtyard();
  await updateSettings({ backgroundAudio: true });
  await updateSettings({ chantingOn: false });
  expect(driver.players.size).toBe(0);
});

test("an unrelated setting does not resume playback that the system paused", async () => {
  const { driver, updateSettings, getAudibleVolumes } = await enterCourtyard();
  driver.beginInterruption();
  driver.endInterruption({ shouldResume: false });
  await updateSettings({ theme: "dark" });
  expect(getAudibleVolumes()).toEqual([]);
});
