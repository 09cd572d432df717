import { readFile } from "node:fs/promises";

import AxeBuilder from "@axe-core/playwright";
import ICAL from "ical.js";

import { buildSession } from "../fakes/buildSession";
import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";
import { createTouchDispatcher, getCenterPoint } from "../support/touchScreen";

const THAI_USER = {
  now: "2027-05-18T09:00:00+07:00",
  settings: { traditionId: "thailand" },
} as const;

test("offline, picking Thailand shows Wan Phra days with lunar dates", async ({
  page,
  context,
}) => {
  await openApp(page, "/calendar", { now: "2027-01-08T09:00:00+07:00" });
  await page.getByTestId("calendar-tradition").click();
  await context.setOffline(true);
  await page.getByTestId("tradition-thailand").click();
  await expect(page.getByRole("button", { name: /January 2027.*Wan Phra/ })).toHaveText([
    "1แรม ๘",
    "7แรม ๑๔",
    "15ขึ้น ๘",
    "22ขึ้น ๑๕",
    "30แรม ๘",
  ]);
});

test("tapping Vesak shows its name, note and dates", async ({ page }) => {
  await openApp(page, "/calendar", THAI_USER);
  await page.getByRole("button", { name: /20 May 2027.*Vesak/ }).click();
  await expect(page).toHaveURL("/day/2027-05-20");
  await expect(page.getByTestId("observance-vesak")).toContainText(/Vesak.*the Buddha’s birth/);
  await expect(page.getByTestId("day-dates")).toContainText(
    /พ\.ศ\.\s๒๕๗๐.*day 15 of the waxing moon/,
  );
});

test("a great festival links to the day on which another tradition keeps it", async ({ page }) => {
  await openApp(page, "/day/2027-05-20", THAI_USER);
  await page.getByRole("button", { name: /18 June.*Tibet/ }).click();
  await expect(page.getByTestId("observance-saga-dawa-duchen")).toBeVisible();
});

test("deleting a session in Day Detail updates the cell and the streak", async ({ page }) => {
  const sessions = ["2027-05-17", "2027-05-18"].map((localDate) => buildSession({ localDate }));
  await openApp(page, "/calendar", { ...THAI_USER, sessions });
  const cell = page.getByTestId("calendar-2027-05-17");
  await expect(cell).toHaveAccessibleName(
    "Monday, 17 May 2027, Month 6, day 12 of the waxing moon, Mala",
  );
  await cell.click();
  await page.getByTestId("session-delete").click();
  await page.getByTestId("page-back").click();
  await expect(page.getByTestId("calendar-streak")).toHaveText("1");
  await expect(cell).not.toHaveAccessibleName(/Mala/);
});

test("a swipe turns the month and Today returns", async ({ page }) => {
  await openApp(page, "/calendar", THAI_USER);
  await expect(page.getByTestId("calendar-month")).toHaveText("May 2027");
  const dispatchTouch = await createTouchDispatcher(page);
  await dispatchTouch("touchStart", [{ x: 320, y: 300 }]);
  for (const x of [280, 240, 160, 80]) await dispatchTouch("touchMove", [{ x, y: 300 }]);
  await dispatchTouch("touchEnd");
  await expect(page.getByTestId("calendar-month")).toHaveText("June 2027");
  await page.getByTestId("calendar-today").click();
  await expect(page.getByTestId("calendar-month")).toHaveText("May 2027");
});

test("a month after 2050 states the supported range", async ({ page }) => {
  await openApp(page, "/calendar", { now: "2050-12-20T09:00:00+07:00" });
  await page.getByTestId("calendar-next-month").click();
  await expect(page.getByText("available from 2000 to 2050")).toBeVisible();
});

test("a link to an impossible date says so", async ({ page }) => {
  await openApp(page, "/day/2027-02-30");
  await expect(page.getByText("This date does not exist")).toBeVisible();
});

test("the export holds the year of the chosen month", async ({ page }) => {
  await openApp(page, "/calendar", THAI_USER);
  await page.getByTestId("calendar-month").click();
  await page.getByRole("button", { name: "Previous year" }).click();
  await page.getByRole("radio", { name: "March 2026" }).click();
  const download = page.waitForEvent("download");
  await page.getByTestId("calendar-export").click();
  const calendar = ICAL.Component.fromString(await readFile(await (await download).path(), "utf8"));
  const events = calendar.getAllSubcomponents("vevent").map((event) => new ICAL.Event(event));
  const vesak = events.find(({ summary }) => summary === "Vesak");
  expect(vesak?.startDate.toString()).toBe("2026-05-31");
});

test("a wide window shows Day Detail beside the month, without axe violations", async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, "/calendar", THAI_USER);
  await page.getByTestId("calendar-2027-05-20").click();
  await expect(page.getByTestId("observance-vesak")).toBeInViewport();
  await expect(page.getByTestId("calendar-month")).toBeInViewport();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

for (const [locale, firstWeekday] of [
  ["th-TH-u-ca-buddhist", "Sun"],
  ["en-GB-u-ca-japanese", "Mon"],
]) {
  test.describe(`with the system locale ${locale}`, () => {
    test.use({ locale, timezoneId: "America/Los_Angeles" });

    test(`7 January 2027 is under Thu in a week that starts on ${firstWeekday}`, async ({
      page,
    }) => {
      await openApp(page, "/calendar", {
        now: "2027-01-07T20:00:00-08:00",
        settings: { locale: "en" },
      });
      const cell = page.getByTestId("calendar-2027-01-07");
      await expect(cell).toHaveAccessibleName(/^Thursday, 7 January 2027, Today/);
      // The preloaded months have hidden headers.
      const header = page.getByText("Thu", { exact: true }).filter({ visible: true });
      const headerCenter = await getCenterPoint(header);
      expect((await getCenterPoint(cell)).x).toBe(headerCenter.x);
      await expect(page.getByText(/^(Sun|Mon)$/).first()).toHaveText(firstWeekday);
    });
  });
}
