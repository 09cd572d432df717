import { afterEach, expect, test, vi } from "vitest";

import { WALK_METRES_PER_SECOND } from "../lib/navigation/route";
import { createAdaptiveResolution } from "../lib/pacing/adaptiveResolution";
import { startFrameLoop } from "./startFrameLoop";
import { createTempleVisit } from "./templeVisit";

/** Runs the loop on a simulated display and clock. Each frame takes `device.frameCostMs`. */
function simulateDevice(frameCostMs: number, refreshRateHz = 60) {
  const refreshIntervalMs = 1000 / refreshRateHz;
  const device = { frameCostMs, frameCount: 0, pixelRatio: 0, isLightStale: false };
  const visit = createTempleVisit();
  let refreshIndex = 0;
  let handleRefresh: () => void;
  vi.stubGlobal("performance", { now: () => refreshIndex * refreshIntervalMs });
  vi.stubGlobal("requestAnimationFrame", (callback: () => void) => (handleRefresh = callback));

  startFrameLoop({
    visit,
    resolution: createAdaptiveResolution(3),
    getBellLogSwing: () => 0,
    relight() {
      const hasBaked = device.isLightStale;
      device.isLightStale = false;
      return hasBaked;
    },
    drawFrame() {
      device.frameCount += 1;
      refreshIndex += Math.floor(device.frameCostMs / refreshIntervalMs);
    },
    onPixelRatioChange: (pixelRatio) => (device.pixelRatio = pixelRatio),
  });

  /** Returns the frames drawn for each second. */
  function simulateSeconds(seconds: number): number {
    const endIndex = refreshIndex + seconds * refreshRateHz;
    device.frameCount = 0;
    while (refreshIndex < endIndex) {
      refreshIndex += 1;
      handleRefresh();
    }
    return device.frameCount / seconds;
  }

  return { device, visit, simulateSeconds };
}

afterEach(() => void vi.unstubAllGlobals());

test.each([5, 60, 190])("walking follows real time when a frame takes %i ms", (frameCostMs) => {
  const { visit, simulateSeconds } = simulateDevice(frameCostMs);
  const startZ = visit.frame.camera.z;
  visit.setAxes(0, 1);
  simulateSeconds(10);
  expect((startZ - visit.frame.camera.z) / (10 * WALK_METRES_PER_SECOND)).toBeCloseTo(1, 1);
});

test.each([60, 120])(
  "a %i Hz display draws 60 frames a second moving, 30 still, 20 idle",
  (rate) => {
    const { visit, simulateSeconds } = simulateDevice(4, rate);
    visit.setAxes(0, 0, 1);
    expect(simulateSeconds(10)).toBeCloseTo(60, 0);
    visit.setAxes(0, 0);
    expect(simulateSeconds(30)).toBeCloseTo(30, 0);
    expect(simulateSeconds(10)).toBeCloseTo(20, 0);
  },
);

test("a still view on a slow device spends under a quarter of the time drawing", () => {
  const { device, simulateSeconds } = simulateDevice(200);
  expect(simulateSeconds(20) * device.frameCostMs).toBeLessThan(250);
});

test("resolution drops while a slow device moves", () => {
  const { device, visit, simulateSeconds } = simulateDevice(100);
  visit.setAxes(0, 1);
  simulateSeconds(3);
  expect(device.pixelRatio).toBe(0.6);
});

test("resolution rises when a slow device stops moving", () => {
  const { device, visit, simulateSeconds } = simulateDevice(100);
  visit.setAxes(0, 1);
  simulateSeconds(3);
  visit.setAxes(0, 0);
  simulateSeconds(2);
  expect(device.pixelRatio).toBe(1.5);
});

test("resolution recovers when frames become fast", () => {
  const { device, visit, simulateSeconds } = simulateDevice(100);
  visit.setAxes(0, 0, 1);
  simulateSeconds(3);
  device.frameCostMs = 4;
  simulateSeconds(60);
  expect(device.pixelRatio).toBe(2);
});

test("a single stall does not lower the resolution", () => {
  const { device, visit, simulateSeconds } = simulateDevice(2000);
  visit.setAxes(0, 1);
  simulateSeconds(1);
  device.frameCostMs = 4;
  simulateSeconds(1);
  expect(device.pixelRatio).toBe(2);
});

test("a refresh that bakes shadows draws no frame", () => {
  const { device, simulateSeconds } = simulateDevice(4, 30);
  device.isLightStale = true;
  simulateSeconds(1 / 30);
  expect(device).toMatchObject({ isLightStale: false, frameCount: 0 });
});

test("shadows are not baked while the camera moves", () => {
  const { device, visit, simulateSeconds } = simulateDevice(4);
  device.isLightStale = true;
  visit.setAxes(0, 0, 1);
  simulateSeconds(1);
  expect(device.isLightStale).toBe(true);
});
