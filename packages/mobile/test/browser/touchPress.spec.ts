import { buildSession } from "../fakes/buildSession";
import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

const now = "2050-05-18T09:00:00+07:00";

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

test("sliding off a tab cancels its press", async ({ page, context }) => {
  await openApp(page, "/calendar", { now });
  const { x, y } = await page.getByTestId("tab-more").boundingBox();
  const session = await context.newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await dispatchTouch("touchStart", [{ x: x + 30, y: y + 30 }]);
  await dispatchTouch("touchMove", [{ x: x + 30, y: y - 100 }]);
  await dispatchTouch("touchEnd", []);
  await page.getByTestId("calendar-next-month").click();
  await expect(page.getByTestId("tab-calendar")).toHaveAttribute("aria-selected", "true");
});

test("a double tap on Delete spares the row that moves up", async ({ page, context }) => {
  const sessions = Array.from({ length: 3 }, () => buildSession({ localDate: "2027-01-07" }));
  await openApp(page, "/day/2027-01-07", { sessions });
  const deleteButton = page.getByTestId("session-delete").first();
  await deleteButton.scrollIntoViewIfNeeded();
  const { x, y } = await deleteButton.boundingBox();
  const session = await context.newCDPSession(page);

  // Explicit timestamps make the taps a double tap on a machine of any speed.
  async function dispatchTap(timestamp) {
    const touchPoints = [{ x: x + 20, y: y + 20 }];
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
  }

  const firstTapSec = Date.now() / 1000;
  await dispatchTap(firstTapSec);
  await expect(page.getByTestId("session-row")).toHaveCount(2);
  await dispatchTap(firstTapSec + 0.01);
  await page.getByTestId("snack-action").click();
  await expect(page.getByTestId("session-row")).toHaveCount(3);
});
