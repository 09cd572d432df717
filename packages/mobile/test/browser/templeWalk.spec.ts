import { SOUND_DURATIONS_SEC } from "@/services/audio/sounds";

import { expect, test } from "../support/appTest";
import { installAudioProbe } from "../support/audioProbe";
import { installChantProbe } from "../support/chantProbe";
import { installGlProbe } from "../support/glProbe";
import {
  holdJoystickForward,
  openScene,
  SCENE_TIMEOUT,
  SMALL_VIEWPORT,
  travelTo,
} from "../support/temple";

test.use({ viewport: SMALL_VIEWPORT });

test("a walk by touch from the gate ends in a logged round of bows", async ({ page }) => {
  const readAudioLog = await installAudioProbe(page);
  const readChantLog = await installChantProbe(page);
  await openScene(page, { settings: { chantingVolume: 1 } });
  await expect(page.getByTestId("temple-location")).toHaveText("Gate");

  const { releaseTouches } = await holdJoystickForward(page);
  await expect.poll(async () => (await readChantLog()).gains.at(-1), SCENE_TIMEOUT).toBe(1);
  await releaseTouches();
  await expect(page.getByTestId("temple-location")).toHaveText("Main hall");

  await test.step("acceptance check 7: the chanting rose steadily", async () => {
    const { gains } = await readChantLog();
    const increments = gains.slice(1).map((gain, index) => gain - gains[index]!);
    expect(gains[0]).toBeLessThan(0.4);
    expect(increments.filter((increment) => increment <= 0 || increment > 0.05)).toEqual([]);
  });

  await test.step("acceptance check 3: 21 bows ring, reset and start a streak", async () => {
    await page.getByTestId("bow-goal-21").tap();
    await page.getByTestId("bow-button").click({ clickCount: 20 });
    await expect(page.getByTestId("bow-count")).toHaveText("20");
    await page.getByTestId("bow-button").tap();

    await expect(page.getByTestId("bow-count")).toHaveText("0");
    await expect
      .poll(async () => (await readAudioLog()).clips.map((clip) => clip.durationSec))
      .toContain(SOUND_DURATIONS_SEC.bowl);
    await page.getByTestId("tab-calendar").tap();
    await page.getByTestId("calendar-streak").tap();
    await expect(page.getByTestId("log-today-bow")).toHaveText("21");
    await expect(page.getByTestId("log-streak")).toHaveText("1");
  });
});

test("each kind of input moves the camera", async ({ page }) => {
  const readGlLog = await installGlProbe(page);
  const getCamera = async () => (await readGlLog()).cameraSamples.at(-1)!;
  await openScene(page);

  async function expectAdvance(performInput: () => Promise<unknown>): Promise<void> {
    const { z } = await getCamera();
    await performInput();
    await expect.poll(async () => (await getCamera()).z, { intervals: [50] }).toBeLessThan(z - 1);
  }

  await test.step("a key walks, without bob or roll", async () => {
    await expectAdvance(() => page.keyboard.down("w"));
    await page.keyboard.up("w");
    const { cameraSamples } = await readGlLog();
    const start = cameraSamples[0]!;
    for (const { y, roll } of cameraSamples.filter(({ z }) => z > start.z - 2)) {
      expect(y).toBeCloseTo(start.y, 3);
      expect(roll).toBeCloseTo(0, 5);
    }
  });

  await test.step("a tap on the ground walks", () =>
    expectAdvance(() => page.touchscreen.tap(160, 380)));

  await test.step("two fingers walk and look at once", async () => {
    const { dragSecondFingerRight } = await holdJoystickForward(page);
    await dragSecondFingerRight();
    await expect.poll(async () => (await getCamera()).yaw).toBeLessThan(-0.1);
    await expect.poll(async () => (await getCamera()).x).toBeGreaterThan(0.3);
  });
});

test("with Reduce Motion, neither travel, bows nor Sit animate the camera", async ({ page }) => {
  const readGlLog = await installGlProbe(page);
  const countPoses = async () => (await readGlLog()).cameraSamples.length;
  await openScene(page);
  await page.emulateMedia({ reducedMotion: "reduce" });

  await travelTo(page, "main-hall");
  await expect.poll(countPoses).toBe(2);
  await page.getByTestId("bow-button").click({ clickCount: 3 });
  await travelTo(page, "bench");
  await expect.poll(countPoses).toBe(3);
  await page.getByTestId("bench-sit").click();
  await expect(page.getByTestId("bench-start-timer")).toBeVisible();

  const { frameCount } = await readGlLog();
  await expect.poll(async () => (await readGlLog()).frameCount).toBeGreaterThan(frameCount + 1);
  expect(await countPoses()).toBe(4);
});
