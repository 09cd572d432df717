import type { Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

// 15 January 2027 is an uposatha in Thailand.
const THAI_USER = {
  now: "2027-01-14T18:00:00+07:00",
  settings: { traditionId: "thailand", locale: "en" },
} as const;
const EVENING_ON = { "reminders/v1/0": { eveningOn: true } };

/** Records the notifications that the page shows from now on. */
function recordNotifications(page: Page) {
  return page.evaluateHandle(() => {
    const shown: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        shown.push(this);
      }
    };
    return shown;
  });
}

test.describe("with permission and a Buddhist system calendar", () => {
  test.use({ permissions: ["notifications"], locale: "th-TH-u-ca-buddhist" });

  test("the evening reminder appears at 19:00 and opens its day", async ({ page }) => {
    await openApp(page, "/reminders", THAI_USER);
    const notifications = await recordNotifications(page);
    const getTitles = () => notifications.evaluate((shown) => shown.map(({ title }) => title));
    await page.getByTestId("reminder-evening").click();
    await expect(page.getByTestId("next-reminder")).toContainText("14 January 2027 · 19:00");

    await page.clock.pauseAt("2027-01-14T18:59:59+07:00");
    expect(await getTitles()).toEqual([]);
    await page.clock.fastForward(1000);
    expect(await getTitles()).toEqual(["Tomorrow: Wan Phra"]);

    await page.clock.resume();
    await notifications.evaluate(([shown]) => shown.dispatchEvent(new Event("click")));
    await expect(page.getByTestId("day-dates")).toContainText("15 January 2027");
  });

  test("the verse reminder opens the verse that it quotes", async ({ page }) => {
    await openApp(page, "/reminders", THAI_USER);
    const notifications = await recordNotifications(page);
    await page.getByTestId("reminder-verse").click();
    await expect(page.getByTestId("next-reminder")).toContainText("15 January 2027 · 08:00");
    await page.clock.fastForward("14:00:00");
    await expect.poll(() => notifications.evaluate((shown) => shown.length)).toBe(1);
    const body = await notifications.evaluate(([shown]) => shown.body);
    await notifications.evaluate(([shown]) => shown.dispatchEvent(new Event("click")));
    await expect(page.getByRole("main")).toContainText(body, { useInnerText: true });
  });

  test("Next reminder moves on once its reminder has fired", async ({ page }) => {
    await openApp(page, "/reminders", { ...THAI_USER, documents: EVENING_ON });
    await expect(page.getByTestId("next-reminder")).toContainText("14 January 2027");
    await page.clock.fastForward("01:30:00");
    await expect(page.getByTestId("next-reminder")).toContainText("21 January 2027");
  });

  test("a change of time or of the days that count replans", async ({ page }) => {
    await openApp(page, "/reminders", { ...THAI_USER, documents: EVENING_ON });
    await page.getByLabel("Time: Evening before").fill("20:30");
    await expect(page.getByTestId("next-reminder")).toContainText("14 January 2027 · 20:30");
    await page.getByTestId("day-set-four-uposathas").click();
    await expect(page.getByTestId("next-reminder")).toContainText("Magha Puja");
  });

  test("reminders follow another tradition only once it is adopted", async ({ page }) => {
    await openApp(page, "/calendar", { ...THAI_USER, documents: EVENING_ON });
    await page.getByTestId("calendar-tradition").click();
    await page.getByTestId("tradition-laos").click();
    await page.getByTestId("calendar-reminders").click();
    await expect(page.getByTestId("next-reminder")).toContainText("Wan Phra");

    await page.getByTestId("page-back").click();
    await page.getByTestId("calendar-adopt-tradition").click();
    await page.getByTestId("calendar-reminders").click();
    await expect(page.getByTestId("next-reminder")).toContainText("Van Sin");
  });
});

test.describe("while travelling", () => {
  // Chromium allows one time zone override at a time, so Playwright must not set one.
  test.use({ permissions: ["notifications"], timezoneId: "" });

  test("the open app moves the reminder to 19:00 in the new zone", async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId: "Asia/Bangkok" });
    await openApp(page, "/reminders", { ...THAI_USER, documents: EVENING_ON });
    const notifications = await recordNotifications(page);
    await expect(page.getByTestId("next-reminder")).toBeVisible();

    await session.send("Emulation.setTimezoneOverride", { timezoneId: "America/Los_Angeles" });
    await page.clock.fastForward("01:00");
    await page.clock.pauseAt("2027-01-14T18:59:59-08:00");
    await page.clock.fastForward(1000);
    await expect.poll(() => notifications.evaluate((shown) => shown.length)).toBe(1);
  });
});

test.describe("with permission denied", () => {
  test.use({ permissions: [] });

  test("a switch shows the notice and schedules nothing", async ({ page }) => {
    await openApp(page, "/reminders", THAI_USER);
    const notifications = await recordNotifications(page);
    await page.getByTestId("reminder-evening").click();
    await expect(page.getByTestId("reminders-denied")).toContainText("Notifications are off");
    await page.clock.pauseAt("2027-01-14T19:01:00+07:00");
    expect(await notifications.evaluate((shown) => shown.length)).toBe(0);
  });

  test("the verse switch's notice is in view on a small phone", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, "/reminders", THAI_USER);
    await page.getByTestId("reminder-verse").click();
    await expect(page.getByText("Notifications are off")).toBeInViewport();
  });
});
