import AxeBuilder from "@axe-core/playwright";

import { buildInsightTimerCsv } from "../fakes/buildInsightTimerCsv";
import { buildSession } from "../fakes/buildSession";
import { readFixture } from "../fixtures/readFixture";
import { expect, test } from "../support/appTest";
import { downloadText, pickFile } from "../support/backupPage";
import { openApp } from "../support/openApp";

const NOW = "2025-03-15T20:00:00-07:00";

test.use({ timezoneId: "America/Los_Angeles" });

test("a preview shows the sessions, dates, streak and skipped lines", async ({ page }) => {
  await openApp(page, "/backup", {
    now: NOW,
    sessions: [buildSession({ localDate: "2025-03-12" })],
  });
  await pickFile(page, readFixture("insight-timer.csv"));
  await expect(page.getByTestId("import-sessions")).toHaveText("4");
  await expect(page.getByTestId("import-first-date")).toHaveText("9 March 2025");
  await expect(page.getByTestId("import-last-date")).toHaveText("15 March 2025");
  await expect(page.getByTestId("import-streak")).toHaveText("4");
  await expect(page.getByTestId("import-skipped")).toHaveText(/Line 4\s*Repeats an earlier one/);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test("choosing local time changes the dates of a Meditation Assistant file", async ({ page }) => {
  await openApp(page, "/backup");
  await pickFile(page, readFixture("meditation-assistant.csv"));
  await expect(page.getByTestId("import-last-date")).toHaveText("6 March 2025");
  await page.getByRole("radio", { name: "Local time" }).click();
  await expect(page.getByTestId("import-last-date")).toHaveText("7 March 2025");
});

test("undo returns the log to its state before the import", async ({ page }) => {
  await openApp(page, "/backup", { sessions: [buildSession({ localDate: "2025-03-12" })] });
  const expectedCsv = await downloadText(page, "backup-export-csv");
  await pickFile(page, readFixture("insight-timer.csv"));
  await page.getByTestId("import-confirm").click();
  expect(await downloadText(page, "backup-export-csv")).toContain("Walking");
  await page.getByTestId("import-undo").click();
  await expect(page.getByTestId("import-result")).toBeHidden();
  expect(await downloadText(page, "backup-export-csv")).toBe(expectedCsv);
});

test("a restore from onboarding ends in the app with the backup's settings", async ({ page }) => {
  await openApp(page, "/", { settings: { hasOnboarded: false } });
  await page.getByTestId("onboarding-restore").click();
  await pickFile(page, readFixture("backup-v1.json"));
  await page.getByTestId("import-confirm").click();
  await page.getByTestId("tab-calendar").click();
  await expect(page.getByRole("button", { name: /Thailand/ })).toBeVisible();
});

test("newer, truncated and unrelated files each get their own message", async ({ page }) => {
  await openApp(page, "/backup");
  for (const [text, expectedMessage] of [
    ['{"format":"pinegate-backup","version":2}', "newer Pinegate"],
    [readFixture("backup-v1.json").slice(0, 500), "cut short"],
    ["Name,Price\nTea,3\n", "This file is neither"],
  ] as const) {
    await pickFile(page, text);
    await expect(page.getByTestId("backup-error")).toContainText(expectedMessage);
  }
});

test("the backup that a reset offers holds what the reset deletes", async ({ page }) => {
  await openApp(page, "/settings", { sessions: [buildSession(), buildSession()] });
  await page.getByTestId("reset-data").click();
  const backupText = await downloadText(page, "reset-backup");
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("confirm-accept")).toBeHidden();
  await page.goto("/backup");
  await pickFile(page, backupText);
  await expect(page.getByTestId("import-sessions")).toHaveText("2");
});

test("the browser holds 20,000 sessions across a reload", async ({ page }) => {
  const csvText = buildInsightTimerCsv(20_000, 700);
  await openApp(page, "/backup");
  await pickFile(page, csvText);
  await page.getByTestId("import-confirm").click();
  await page.getByTestId("import-result").waitFor();
  await page.reload();
  await pickFile(page, csvText);
  await page.getByTestId("import-preview").waitFor();
  await expect(page.getByTestId("import-existing")).toHaveText("20,000");
  await expect(page.getByTestId("import-confirm")).toBeDisabled();
});

test("an import beyond the browser's quota says that storage is full", async ({
  page,
  baseURL,
}) => {
  // Chromium caches the available space when a database opens, so the quota is set first.
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", {
    origin: new URL(baseURL!).origin,
    quotaSize: 100_000,
  });
  await openApp(page, "/backup");
  await pickFile(page, buildInsightTimerCsv(10_000, 700));
  await page.getByTestId("import-confirm").click();
  await expect(page.getByTestId("backup-error")).toContainText("Storage is full");
});
