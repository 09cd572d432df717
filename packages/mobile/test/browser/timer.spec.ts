import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { installAudioProbe } from "../support/audioProbe";
import { openApp } from "../support/openApp";

const NOW = "2027-01-08T06:00:00+07:00";

async function expectNoAxeViolations(page: Page): Promise<void> {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test("a sit schedules its start, interval and ending bells on the audio clock", async ({
  page,
}) => {
  const readProbe = await installAudioProbe(page);
  await openApp(page, "/practice/timer");
  await page.getByTestId("timer-duration").fill("2");
  await page.getByRole("textbox", { name: "Settling time (seconds)" }).fill("1");
  await page.getByRole("textbox", { name: "Interval bell (minutes)" }).fill("1");
  await page.getByTestId("timer-start").click();

  await expect.poll(async () => (await readProbe()).peakLevel).toBeGreaterThan(0.05);
  const { clips } = await readProbe();
  expect(clips.map((clip) => Math.round(clip.startSec - clips[0]!.startSec))).toEqual([0, 60, 120]);
  expect(clips.map((clip) => clip.durationSec)).toEqual([18, 18, 28]);
});

test("a sit continues through navigation and a reload, and is logged once", async ({ page }) => {
  await openApp(page, "/practice/timer", { now: NOW });
  await page.getByTestId("timer-start").click();
  await expect(page.getByTestId("timer-running")).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByTestId("page-back").click();
  await expect(page.getByTestId("active-sit")).toBeVisible();

  await page.reload();
  await page.getByTestId("active-sit").click();
  await page.clock.fastForward("01:00:00");
  await expect(page.getByTestId("meditation-outcome")).toHaveText("Saved to your log.");
  await page.goto("/log");
  await expect(page.getByTestId("log-today-meditation")).toHaveText("20");
});

test("a sit under a minute says that it was not logged", async ({ page }) => {
  await openApp(page, "/practice/timer");
  await page.getByTestId("timer-start").click();
  await page.getByRole("button", { name: "Pause" }).click();
  await page.getByRole("button", { name: "End" }).click();

  await expect(page.getByTestId("meditation-outcome")).toHaveText(
    "Less than a minute, so it was not logged.",
  );
});

test("a sit that is ended early logs the minutes sat", async ({ page }) => {
  await openApp(page, "/practice/timer", { now: NOW });
  await page.getByTestId("timer-start").click();
  await expect(page.getByTestId("meditation-label")).toHaveText("Settling");
  await page.clock.fastForward("05:10");
  await page.getByTestId("meditation-end").click();
  await expect(page.getByTestId("meditation-outcome")).toHaveText("Saved to your log.");

  await page.goto("/log");
  await expect(page.getByTestId("log-today-meditation")).toHaveText("5");
});

test("an interval option sets the interval without typing", async ({ page }) => {
  const name = "Interval bell (minutes)";
  await openApp(page, "/practice/timer");
  await page.getByRole("radiogroup", { name }).getByRole("radio", { name: "10" }).click();

  await expect(page.getByRole("textbox", { name })).toHaveValue("10");
});

test("an out-of-range number keeps its text and names the range", async ({ page }) => {
  await openApp(page, "/practice/timer");
  await page.getByTestId("timer-duration").fill("241");
  await page.getByRole("textbox", { name: "Settling time (seconds)" }).fill("301");

  // The second match is the screen reader's announcement.
  await expect(page.getByText("Enter a whole number from 1 to 240.").first()).toBeVisible();
  await expect(page.getByText("Enter a whole number from 0 to 300.")).toBeVisible();
  await expect(page.getByTestId("timer-duration")).toHaveValue("241");
  await expect(page.getByTestId("timer-start")).toBeDisabled();
});

test("a duration typed in Thai digits is used and remembered", async ({ page }) => {
  await openApp(page, "/practice/timer");
  await page.getByTestId("timer-duration").fill("๒๕");
  await page.getByTestId("timer-start").click();
  await page.getByTestId("meditation-end").click();
  await page.getByTestId("meditation-done").click();

  await expect(page.getByTestId("timer-duration")).toHaveValue("25");
});

test("a preset can be saved, edited, applied and deleted", async ({ page }) => {
  await openApp(page, "/practice/timer");
  const sheet = page.getByTestId("preset-sheet");
  await page.getByRole("button", { name: "Save as preset" }).click();
  await sheet.getByLabel("Name").fill("Dawn");
  await sheet.getByRole("button", { name: "Save" }).click();
  await expectNoAxeViolations(page);

  await page.getByRole("button", { name: "Edit Dawn" }).click();
  await sheet.getByRole("radio", { name: "45" }).click();
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("radio", { name: "Dawn" })).toBeChecked();
  await page.getByTestId("timer-duration").fill("10");
  await page.getByRole("radio", { name: "Dawn" }).click();
  await expect(page.getByTestId("timer-duration")).toHaveValue("45");

  await page.getByRole("button", { name: "Edit Dawn" }).click();
  await sheet.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByRole("radio", { name: "Dawn" })).toHaveCount(0);
});

test("a guided meditation plays, pauses and blocks a second meditation", async ({ page }) => {
  const readProbe = await installAudioProbe(page);
  await openApp(page, "/practice/guided");
  await expect(page.getByTestId("guided-screen")).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole("button", { name: "Breathing" }).click();
  await expect.poll(async () => (await readProbe()).peakLevel).toBeGreaterThan(0.02);
  await page.getByRole("button", { name: "Pause" }).click();
  await expect(page.getByTestId("meditation-label")).toHaveText("Paused");

  await page.getByTestId("page-back").click();
  await page.getByText("Sit in silence").click();
  await expect(page.getByTestId("timer-start")).toBeDisabled();
});

test("a sit that stays paused on screen ends after an hour", async ({ page }) => {
  await openApp(page, "/practice/timer", { now: "2027-01-08T09:00:00+07:00" });
  await page.getByTestId("timer-start").click();
  await page.getByTestId("meditation-toggle").click();
  await page.clock.fastForward("01:01:00");
  await expect(page.getByTestId("meditation-result")).toBeVisible();
});
