import type { Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { installAudioProbe } from "../support/audioProbe";
import { openApp } from "../support/openApp";

async function probeTab(page: Page) {
  return { page, readProbe: await installAudioProbe(page) };
}

type Tab = Awaited<ReturnType<typeof probeTab>>;

async function waitForScheduledBells({ readProbe }: Tab): Promise<void> {
  await expect.poll(async () => (await readProbe()).clips).not.toEqual([]);
}

function listAudibility(tabs: Tab[]): Promise<boolean[]> {
  return Promise.all(tabs.map(async ({ readProbe }) => (await readProbe()).hasAudibleOutput));
}

async function openSitInTwoTabs(page: Page): Promise<[Tab, Tab]> {
  const firstTab = await probeTab(page);
  await openApp(page, "/practice/timer");
  await page.getByRole("textbox", { name: "Settling time (seconds)" }).fill("300");
  await page.getByTestId("timer-start").click();
  await waitForScheduledBells(firstTab);

  const secondTab = await probeTab(await page.context().newPage());
  await secondTab.page.goto("/practice");
  await secondTab.page.getByTestId("active-sit").click();
  await waitForScheduledBells(secondTab);
  return [firstTab, secondTab];
}

test("one of two tabs rings a sit, and the other takes over when it closes", async ({ page }) => {
  const [firstTab, secondTab] = await openSitInTwoTabs(page);
  await expect.poll(() => listAudibility([firstTab, secondTab])).toEqual([false, true]);

  await secondTab.page.close();
  await expect.poll(() => listAudibility([firstTab])).toEqual([true]);
});

test("pausing a sit in one tab silences both", async ({ page }) => {
  const [firstTab, secondTab] = await openSitInTwoTabs(page);
  await secondTab.page.getByRole("button", { name: "Pause" }).click();

  await expect(firstTab.page.getByTestId("meditation-label")).toHaveText("Paused");
  await expect.poll(() => listAudibility([firstTab, secondTab])).toEqual([false, false]);
});
