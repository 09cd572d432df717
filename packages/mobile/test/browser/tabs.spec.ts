import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

test.beforeEach(async ({ page }) => {
  await openApp(page, "/calendar");
  await page.getByTestId("tab-more").click();
  await page.getByTestId("tab-practice").click();
  await expect(page).toHaveURL("/practice");
});

test("the last of several quick presses decides the tab and the URL", async ({ page }) => {
  await page.evaluate(() => {
    for (const tab of ["more", "practice", "calendar"])
      document.querySelector(`[data-testid=tab-${tab}]`).click();
  });
  await expect(page).toHaveURL("/calendar");
  await expect(page.getByRole("main")).toHaveAttribute("data-testid", "calendar-screen");
});

test("the keyboard cannot focus a hidden tab", async ({ page }) => {
  await page.getByTestId("calendar-next-month").evaluate((button) => button.focus());
  await expect(page.getByTestId("tab-practice")).toBeFocused();
});

test("the keyboard cannot focus a covered screen", async ({ page }) => {
  await page.getByTestId("practice-guided").click();
  await page.getByTestId("page-back").focus();
  await page.getByTestId("practice-mala").evaluate((button) => button.focus());
  await expect(page.getByTestId("page-back")).toBeFocused();
});

test("a tab keeps its scroll position", async ({ page }) => {
  const lastRow = page.getByTestId("practice-accumulations");
  await page.setViewportSize({ width: 390, height: 500 });
  await lastRow.scrollIntoViewIfNeeded();
  await page.getByTestId("tab-more").click();
  await page.getByTestId("tab-practice").click();
  await expect(lastRow).toBeInViewport();
});

test("opening a screen one frame after its tab adds one history entry", async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 10 });
  const entryCount = await page.evaluate(() => history.length);
  await page.evaluate(async () => {
    document.querySelector("[data-testid=tab-more]").click();
    await new Promise(requestAnimationFrame);
    document.querySelector("[data-testid=more-settings]").click();
  });
  await page.getByTestId("page-back").click();
  await expect(page).toHaveURL("/more");
  expect(await page.evaluate(() => history.length)).toBe(entryCount + 1);
});
