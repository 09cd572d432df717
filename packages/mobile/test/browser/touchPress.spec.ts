import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

test.beforeEach(async ({ page }) => {
  await openApp(page, "/calendar", { now: "2050-05-18T09:00:00+07:00" });
});

test("a tap presses a round button once", async ({ page }) => {
  await page.getByTestId("calendar-next-month").tap();
  await page.getByTestId("calendar-previous-month").click();
  await expect(page.getByTestId("calendar-month")).toHaveText("May 2050");
});

test("a tap does not press a disabled round button", async ({ page }) => {
  await page.getByTestId("calendar-month").tap();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("button", { name: "Next year" }).tap({ force: true });
  await sheet.getByRole("button", { name: "Previous year" }).tap();
  await expect(sheet.getByText("2049").first()).toBeVisible();
});

test("sliding off a tab cancels its press", async ({ page, context }) => {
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
