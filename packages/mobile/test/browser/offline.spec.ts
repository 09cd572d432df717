import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

test.use({ serviceWorkers: "allow" });

test("the web manifest is valid and opens a standalone window", async ({ page, context }) => {
  await page.goto("/about");
  const { errors, data } = await (await context.newCDPSession(page)).send("Page.getAppManifest");
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    name: "Pinegate",
    display: "standalone",
    start_url: "/",
  });
});

test("after one visit, the app works with no network", async ({ page, context }) => {
  await openApp(page, "/more");
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);

  await test.step("texts", async () => {
    await page.goto("/texts");
    await page.getByTestId("texts-search").fill("dhp 183");
    await expect(page.getByTestId("search-result").first()).toBeVisible();
  });

  await test.step("sounds", async () => {
    const soundResponse = page.waitForResponse(/wooden_fish.*\.wav/);
    await page.goto("/practice/moktak");
    await page.getByTestId("moktak-pad").click();
    expect((await soundResponse).ok()).toBe(true);
  });

  await test.step("temple", async () => {
    await page.goto("/");
    await expect(page.getByTestId("temple-scene")).toBeAttached();
  });
});
