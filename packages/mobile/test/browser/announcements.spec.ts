import type { Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

const now = "2027-01-08T09:00:00+07:00";

/** Each is an `Announcement`, whose text a phone passes to the screen reader. */
function getAnnouncements(page: Page) {
  return page.getByRole("status").filter({ hasText: /./ });
}

test("the calendar announces its month and year only when they change", async ({ page }) => {
  await openApp(page, "/calendar", { now });
  await expect(page.getByTestId("calendar-month")).toBeVisible();
  await expect(getAnnouncements(page)).toHaveCount(0);
  await page.getByRole("button", { name: "Next month" }).click();
  await expect(getAnnouncements(page)).toHaveText("February 2027");

  await page.getByTestId("calendar-month").click();
  await page.getByRole("button", { name: "Next year" }).click();
  await expect(getAnnouncements(page).last()).toHaveText("2028");
});

test("the session form announces a date step", async ({ page }) => {
  await openApp(page, "/day/2027-01-08", { now });
  await page.getByTestId("session-add").click();
  await page.getByRole("dialog").getByRole("button", { name: "Previous day" }).click();
  await expect(getAnnouncements(page)).toHaveText(/Thursday/);
});

test("the timer announces a duration step", async ({ page }) => {
  await openApp(page, "/practice/timer");
  await page.getByRole("button", { name: "Longer" }).click();
  await expect(getAnnouncements(page)).toHaveText("25 min");
});
