import type { Page } from "@playwright/test";

import { SOUND_DURATIONS_SEC } from "@/services/audio/sounds";

import { expect, test } from "../support/appTest";
import { installAudioProbe } from "../support/audioProbe";
import { installCommitProbe } from "../support/commitProbe";
import { installGlProbe } from "../support/glProbe";
import { openScene, SCENE_TIMEOUT, SMALL_VIEWPORT, travelTo } from "../support/temple";

/** expo-gl throws for these methods, and its extension objects have none. */
const METHODS_MISSING_ON_PHONES = [
  /^extension\./,
  /^renderbufferStorageMultisample$/,
  /^(fence|is|delete|clientWait|wait)Sync$/,
  /^compressedTex/,
  /^get(Sync|FramebufferAttachment|Renderbuffer|ActiveUniformBlock|Tex)Parameter$/,
  /^get(BufferSubData|Uniform|VertexAttrib|VertexAttribOffset)$/,
];

const VESAK_NIGHT = "2027-05-20T21:00:00+07:00";

async function waitForRefreshes(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let count = 0; count < 40; count += 1) await new Promise(requestAnimationFrame);
  });
}

async function setVisibilityState(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

test.use({ viewport: SMALL_VIEWPORT });

test("the scene makes no GL call that phones lack", async ({ page }) => {
  const readGlLog = await installGlProbe(page);
  await openScene(page, { now: VESAK_NIGHT, settings: { traditionId: "thailand" } });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await travelTo(page, "main-hall");
  await page.getByTestId("offer-incense").click();
  await page.clock.fastForward("12:00:00");
  const { frameCount } = await readGlLog();
  await expect.poll(async () => (await readGlLog()).frameCount).toBeGreaterThan(frameCount);

  const { calledMethods } = await readGlLog();
  expect(
    calledMethods.filter((name) => METHODS_MISSING_ON_PHONES.some((pattern) => pattern.test(name))),
  ).toEqual([]);
});

test("frames are drawn without React commits", async ({ page }) => {
  const readGlLog = await installGlProbe(page);
  const countCommits = await installCommitProbe(page);
  await openScene(page);
  expect(await countCommits()).toBeGreaterThan(0);
  await page.keyboard.down("ArrowLeft");

  // A change of resolution is a commit, so this retries until the resolution has adapted.
  await expect(async () => {
    const commitCount = await countCommits();
    const { frameCount } = await readGlLog();
    await expect.poll(async () => (await readGlLog()).frameCount).toBeGreaterThan(frameCount + 4);
    expect(await countCommits()).toBe(commitCount);
  }).toPass(SCENE_TIMEOUT);
});

test("no frames are drawn while the temple is hidden", async ({ page }) => {
  const readGlLog = await installGlProbe(page);
  const countFrames = async () => (await readGlLog()).frameCount;
  await openScene(page);

  async function expectPauseUntil(showTemple: () => Promise<void>): Promise<void> {
    await expect(page.getByTestId("temple-scene")).not.toBeAttached();
    const frameCount = await countFrames();
    await waitForRefreshes(page);
    expect(await countFrames()).toBe(frameCount);
    await showTemple();
    await expect.poll(countFrames).toBeGreaterThan(frameCount + 1);
  }

  await test.step("behind another tab", async () => {
    await page.getByTestId("tab-practice").click();
    await expectPauseUntil(() => page.getByTestId("tab-temple").click());
  });

  await test.step("in the background", async () => {
    await setVisibilityState(page, "hidden");
    await expectPauseUntil(() => setVisibilityState(page, "visible"));
  });
});

test("places work while the context is lost, and the scene returns with it", async ({ page }) => {
  const readGlLog = await installGlProbe(page);
  await openScene(page);
  const contextControl = await page.evaluateHandle(() =>
    document.querySelector("canvas")!.getContext("webgl2")!.getExtension("WEBGL_lose_context")!,
  );

  await contextControl.evaluate((extension) => extension.loseContext());
  await expect(page.getByTestId("temple-unavailable")).toBeVisible();
  await travelTo(page, "main-hall");
  await contextControl.evaluate((extension) => extension.restoreContext());

  await expect(page.getByTestId("temple-scene")).toBeVisible(SCENE_TIMEOUT);
  expect((await readGlLog()).cameraSamples).toHaveLength(2);
});

test("the bell sounds even if every frame of its swing is dropped", async ({ page }) => {
  const readAudioLog = await installAudioProbe(page);
  await openScene(page);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await travelTo(page, "bell-pavilion");

  await page.evaluate(() => void (window.requestAnimationFrame = () => 0));
  await page.getByTestId("strike-bell").press("Enter");

  await expect
    .poll(async () => (await readAudioLog()).clips.map((clip) => clip.durationSec))
    .toEqual([SOUND_DURATIONS_SEC.greatBell]);
});
