import { buildSession } from "../fakes/buildSession";
import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

const now = "2027-01-08T09:00:00+07:00";
const sessions = ["2027-01-06", "2027-01-07", "2027-01-08"].map((localDate) =>
  buildSession({ localDate }),
);

test("adding past practice closes a gap in the streak", async ({ page }) => {
  await openApp(page, "/log", { now, sessions: [sessions[0], sessions[2]] });
  await expect(page.getByTestId("log-streak")).toHaveText("1");
  await page.getByTestId("log-2027-01-07").click();
  await page.getByTestId("session-add").click();
  await page.getByTestId("session-count").fill("๒๑๖");
  await page.getByTestId("session-save").click();
  await expect(page.getByTestId("log-day-mala")).toHaveText("216");
  await expect(page.getByTestId("log-streak")).toHaveText("3");
});

test("a day pressed straight after a month turn stays selected", async ({ page }) => {
  await openApp(page, "/log", { now, sessions: [buildSession({ localDate: "2026-12-15" })] });
  await page.getByTestId("log-previous-month").evaluate(async (button) => {
    button.click();
    await Promise.resolve();
    document.querySelector("[data-testid=log-2026-12-15]").click();
  });
  await expect(page.getByTestId("session-row")).toHaveCount(1);
  await expect(page.getByTestId("log-month")).toHaveText("December 2026");
});

test("practice added by hand shows no time of day", async ({ page }) => {
  await openApp(page, "/day/2027-01-07", { now, sessions });
  await page.getByTestId("session-add").click();
  await page.getByTestId("session-count").fill("216");
  await page.getByTestId("session-save").click();
  const rows = page.getByTestId("session-row");
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: /\d:\d\d/ })).toHaveText([/108.*13:00/]);
});

test("an out-of-range count shows its limits and keeps the typed text", async ({ page }) => {
  await openApp(page, "/log", { now, sessions });
  await page.getByTestId("session-edit").click();
  await page.getByTestId("session-count").fill("0");
  await page.getByTestId("session-save").click();
  await expect(page.getByRole("alert")).toContainText([
    "from 1 to 1,000,000",
    "Correct the marked",
  ]);
  await expect(page.getByTestId("session-count")).toHaveValue("0");
});

test("undoing a deletion restores the streak", async ({ page }) => {
  await openApp(page, "/log", { now, sessions });
  await page.getByTestId("log-2027-01-07").click();
  await page.getByTestId("session-delete").click();
  await expect(page.getByTestId("log-streak")).toHaveText("1");
  await page.getByTestId("snack-action").click();
  await expect(page.getByTestId("log-streak")).toHaveText("3");
});

test("deleting today's only session sets its total to zero", async ({ page }) => {
  await openApp(page, "/log", { now, sessions });
  await page.getByTestId("session-delete").click();
  await expect(page.getByText("No practice is logged for this day.")).toBeVisible();
  await expect(page.getByTestId("log-today-mala")).toHaveText("0");
});

test("the week chart shows the minutes of each day with practice", async ({ page }) => {
  await openApp(page, "/log", { now, sessions: [...sessions, buildSession()] });
  await expect(page.getByTestId("log-chart-value")).toHaveText(["5", "5", "10"]);
});

test("the month chart's scale line shows the largest daily total", async ({ page }) => {
  await openApp(page, "/log", { now, sessions: [...sessions, buildSession()] });
  await page.getByTestId("log-period-month").click();
  await expect(page.getByTestId("log-chart-scale")).toHaveText("10 min");
});

for (const [path, loadedCellTestID] of [
  ["/log", "log-2027-01-08"],
  ["/calendar", "calendar-2027-01-08"],
]) {
  test(`${path} does not mention a hidden streak`, async ({ page }) => {
    await openApp(page, path, { now, sessions, settings: { showStreak: false } });
    await expect(page.getByTestId(loadedCellTestID)).toHaveAccessibleName(/Mala/);
    expect(await page.locator("body").ariaSnapshot()).not.toMatch(/streak|in a row/i);
  });
}

test("damaged records are reported while the others stay visible", async ({ page }) => {
  await openApp(page, "/log", { now, sessions, documents: { "log/v1/2026-12/0": "damaged" } });
  await expect(page.getByTestId("storage-notice")).toContainText("damaged");
  await expect(page.getByTestId("log-streak")).toHaveText("3");
});

test("the browser's Back asks before it discards a typed note", async ({ page }) => {
  await openApp(page, "/practice");
  await page.getByTestId("practice-log").click();
  await page.getByTestId("session-add").click();
  await page.getByTestId("session-note").fill("At the temple");
  await page.evaluate(() => history.back());
  await page.getByTestId("confirm-cancel").click();
  await expect(page.getByTestId("session-note")).toHaveValue("At the temple");
  await expect(page).toHaveURL("/log");
});
