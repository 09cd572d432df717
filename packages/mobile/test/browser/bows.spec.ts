import { expect, test } from "../support/appTest";
import { leaveAndOpenLog } from "../support/counters";
import { openApp } from "../support/openApp";

const START_MS = Date.parse("2027-01-08T09:00:00+07:00");

// A fixed time stops Date.now and leaves timers running, so only the test makes a bow fall due.
test.beforeEach(({ page }) => page.clock.setFixedTime(START_MS));

test.describe("floor bows, a minute after starting Auto", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, "/practice/bows");
    await page.getByTestId("bows-auto").click();
    await expect(page.getByText("Starting in 5 s")).toBeVisible();
    await page.clock.setFixedTime(START_MS + 60_000);
    await expect(page.getByTestId("bows-count")).toHaveText("10");
  });

  test("Pause holds the count, and a touch still adds a bow", async ({ page }) => {
    await page.getByRole("button", { name: "Pause" }).click();
    await page.clock.setFixedTime(START_MS + 120_000);
    await page.clock.runFor(1000);
    await page.getByTestId("bows-pad").tap({ position: { x: 30, y: 10 } });
    await expect(page.getByTestId("bows-count")).toHaveText("11");
  });

  test("leaving the screen stops Auto and logs the count", async ({ page }) => {
    await leaveAndOpenLog(page);
    await page.clock.setFixedTime(START_MS + 3_600_000);
    await page.clock.runFor(1000);
    await expect(page.getByTestId("log-today-bow")).toHaveText("10");
  });
});

test("switching tabs in the main hall stops Auto and logs the count", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page, "/");
  await page.getByTestId("temple-places").click();
  await page.getByTestId("place-main-hall").click();
  await page.getByTestId("bow-auto").click();
  await page.clock.setFixedTime(START_MS + 18_000);
  await expect(page.getByTestId("bow-count")).toHaveText("3");
  await page.getByRole("tab", { name: "Practice" }).click();
  await page.getByTestId("practice-log").click();
  await page.clock.setFixedTime(START_MS + 3_600_000);
  await page.clock.runFor(1000);
  await expect(page.getByTestId("log-today-bow")).toHaveText("3");
});
