import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";
import { DEV_ENTRY_URL } from "../support/origins";

function getVisibleBanners(page) {
  return page.getByTestId("banner").filter({ visible: true });
}

async function purchaseWithOutcome(page, outcome) {
  await openApp(page, "/more", { now: "2027-01-08T09:00:00+07:00" });
  await page.getByTestId("more-subscription").click();
  await page.getByTestId("subscription-subscribe").click();
  await page.getByTestId(`simulated-store-${outcome}`).click();
}

test("the banner shows on Calendar and More only", async ({ page }) => {
  await openApp(page, "/more");
  for (const [tab, bannerCount] of Object.entries({
    more: 1,
    practice: 0,
    calendar: 1,
    texts: 0,
    temple: 0,
  })) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(page.getByTestId(`${tab}-screen`)).toBeVisible();
    await expect(getVisibleBanners(page)).toHaveCount(bannerCount);
  }
});

test("the banner collapses offline", async ({ page, context }) => {
  await openApp(page, "/more");
  await expect(getVisibleBanners(page)).toHaveCount(1);
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await expect(getVisibleBanners(page)).toHaveCount(0);
});

test("production offers no purchase", async ({ page }) => {
  await openApp(page, "/subscription");
  await expect(page.getByText("Subscriptions are not available in this version")).toBeVisible();
  await expect(page.getByTestId("subscription-subscribe")).toHaveCount(0);
});

test.describe("with simulated billing", () => {
  test.use({ baseURL: DEV_ENTRY_URL });

  test("a purchase removes the banner everywhere", async ({ page }) => {
    await purchaseWithOutcome(page, "active");
    await expect(page.getByTestId("subscription-status")).toHaveText("Active");
    await page.getByTestId("page-back").click();
    await page.getByTestId("tab-calendar").click();
    await expect(page.getByTestId("calendar-screen")).toBeVisible();
    await expect(page.getByTestId("banner")).toHaveCount(0);
  });

  for (const [outcome, expectedStatus] of [
    ["pending", "Payment pending"],
    ["expired", "Expired"],
    ["cancelled", "Not subscribed"],
  ]) {
    test(`a purchase that is ${outcome} keeps the banner`, async ({ page }) => {
      await purchaseWithOutcome(page, outcome);
      await expect(page.getByTestId("subscription-status")).toHaveText(expectedStatus);
      await page.getByTestId("page-back").click();
      await expect(getVisibleBanners(page)).toHaveCount(1);
    });
  }

  test("the price appears when the connection returns", async ({ page }) => {
    // `setOffline` would also keep the app from loading.
    await page.addInitScript(() =>
      Object.defineProperty(navigator, "onLine", { value: false, writable: true }),
    );
    await openApp(page, "/subscription");
    await page.getByText("The store could not be reached").waitFor();
    await page.evaluate(() => {
      navigator.onLine = true;
      dispatchEvent(new Event("online"));
    });
    await expect(page.getByText("$0.99 (simulated) a month")).toBeVisible();
  });

  test("offline, a subscription lasts three days past its expiry", async ({ page, context }) => {
    const status = page.getByTestId("subscription-status");
    await purchaseWithOutcome(page, "active");
    await expect(status).toHaveText("Active");
    await context.setOffline(true);
    for (const [now, expectedStatus] of [
      ["2027-02-11T09:00:00+07:00", "Expired"],
      ["2027-02-09T09:00:00+07:00", "Active"],
    ]) {
      await page.clock.setSystemTime(now);
      await page.clock.fastForward("01:00");
      await expect(status).toHaveText(expectedStatus);
    }
  });
});
