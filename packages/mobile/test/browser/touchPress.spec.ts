import { buildSession } from "../fakes/buildSession";
import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";
import { createTouchDispatcher, getCenterPoint } from "../support/touchScreen";

const now = "2050-05-18T09:00:00+07:00";

/** Explicit timestamps make the taps a double tap on a machine of any speed. */
async function doubleTap(target, waitForFirstResult) {
  const point = await getCenterPoint(target);
  const dispatchTouch = await createTouchDispatcher(target.page());
  const firstTapSec = Date.now() / 1000;

  async function dispatchTap(timestampSec) {
    await dispatchTouch("touchStart", [point], timestampSec);
    await dispatchTouch("touchEnd", [], timestampSec);
  }

  await dispatchTap(firstTapSec);
  await waitForFirstResult();
  await dispatchTap(firstTapSec + 0.01);
}

test("a tap presses a round button once", async ({ page }) => {
  await openApp(page, "/calendar", { now });
  await page.getByTestId("calendar-next-month").tap();
  await page.getByTestId("calendar-previous-month").click();
  await expect(page.getByTestId("calendar-month")).toHaveText("May 2050");
});

test("a tap does not press a disabled round button", async ({ page }) => {
  await openApp(page, "/calendar", { now });
  await page.getByTestId("calendar-month").tap();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("button", { name: "Next year" }).tap({ force: true });
  await sheet.getByRole("button", { name: "Previous year" }).tap();
  await expect(sheet.getByText("2049").first()).toBeVisible();
});

test("sliding off a tab cancels its press", async ({ page }) => {
  await openApp(page, "/calendar", { now });
  const { x, y } = await getCenterPoint(page.getByTestId("tab-more"));
  const dispatchTouch = await createTouchDispatcher(page);
  await dispatchTouch("touchStart", [{ x, y }]);
  await dispatchTouch("touchMove", [{ x, y: y - 130 }]);
  await dispatchTouch("touchEnd");
  await page.getByTestId("calendar-next-month").click();
  await expect(page.getByTestId("tab-calendar")).toHaveAttribute("aria-selected", "true");
});

test("a double tap on Delete spares the row that moves up", async ({ page }) => {
  const sessions = Array.from({ length: 3 }, () => buildSession({ localDate: "2027-01-07" }));
  await openApp(page, "/day/2027-01-07", { sessions });
  const rows = page.getByTestId("session-row");
  await doubleTap(page.getByTestId("session-delete").first(), () => expect(rows).toHaveCount(2));
  await page.getByTestId("snack-action").click();
  await expect(rows).toHaveCount(3);
});

test("a double tap on a collection opens none of its texts", async ({ page }) => {
  await openApp(page, "/texts");
  await page.getByTestId("verse-of-the-day").waitFor();
  await doubleTap(page.getByTestId("collection-dhammapada"), () =>
    page.getByTestId("text-dhp-26").waitFor(),
  );
  await page.getByTestId("text-dhp-26").click();
  await expect(page).toHaveURL("/texts/read/dhp-26");
});

test("a double tap on Continue advances onboarding by one step", async ({ page }) => {
  await page.goto("/");
  const backButton = page.getByTestId("onboarding-back");
  await doubleTap(page.getByTestId("onboarding-continue"), () => backButton.waitFor());
  await backButton.click();
  await expect(page.getByTestId("onboarding-restore")).toBeVisible();
});

test("a tap on a chip blurs the focused field", async ({ page }) => {
  await openApp(page, "/practice/timer");
  await page.getByTestId("timer-duration").focus();
  await page.getByRole("radio", { name: "45" }).tap();
  await expect(page.getByTestId("timer-duration")).not.toBeFocused();
});
