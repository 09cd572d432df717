import type { Page } from "@playwright/test";

import { createScratchDatabase } from "../../../backend/test/createScratchDatabase";
import { type ServerProcess, spawnServer } from "../../../backend/test/spawnServer";
import { expect, test as appTest } from "../support/appTest";
import { installGlProbe } from "../support/glProbe";
import { openApp } from "../support/openApp";
import { DEV_ENTRY_URL, PRESENCE_URL } from "../support/origins";
import { disableWebGl, openScene, SCENE_TIMEOUT, SMALL_VIEWPORT } from "../support/temple";

const NOW = "2027-01-08T09:00:00+07:00";

const test = appTest.extend<{ server: ServerProcess; otherPage: Page }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  server: async ({}, use) => {
    const database = await createScratchDatabase();
    const server = await spawnServer({
      DATABASE_URL: database.url,
      PORT: new URL(PRESENCE_URL).port,
    });
    await use(server);
    await server.stop();
    await database.drop();
  },
  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

async function toggleLiveVisitors(page: Page): Promise<void> {
  await page.getByTestId("temple-visitors").click();
  await page.getByTestId("live-visitors-toggle").click();
  await page.getByTestId("sheet-close").click();
}

test("a build without a server URL says that live visitors are unavailable", async ({ page }) => {
  await disableWebGl(page);
  await openApp(page, "/");
  await page.getByTestId("temple-visitors").click();
  await expect(page.getByText("Live visitors are not available in this version.")).toBeVisible();
  await expect(page.getByTestId("live-visitors-toggle")).toBeHidden();
});

test.describe("a build with a server URL", () => {
  test.use({ baseURL: DEV_ENTRY_URL, viewport: SMALL_VIEWPORT });

  test("acceptance check 11: nothing is sent unless live visitors are on in the temple", async ({
    page,
  }) => {
    const requestBodies: unknown[] = [];
    await page.route(`${PRESENCE_URL}/**`, (route) => {
      requestBodies.push(route.request().postDataJSON());
      return route.fulfill({ json: { liveCount: 2 } });
    });
    await disableWebGl(page);
    await openApp(page, "/", { now: NOW });

    async function expectNoRequests(): Promise<void> {
      await page.clock.fastForward("05:00");
      await page.evaluate(() => fetch("/"));
      expect(requestBodies).toEqual([]);
    }

    async function expectOneHeartbeat(): Promise<void> {
      await expect(page.getByTestId("temple-visitors")).toHaveText("2");
      expect(requestBodies.splice(0)).toEqual([{ installId: expect.any(String), zone: "gate" }]);
    }

    await test.step("off by default", expectNoRequests);
    await toggleLiveVisitors(page);
    await expectOneHeartbeat();

    await page.getByTestId("tab-practice").click();
    // The temple loses focus with the route change, one frame after the press.
    await expect(page).toHaveURL("/practice");
    await test.step("on, behind another tab", expectNoRequests);
    await page.getByTestId("tab-temple").click();
    await expectOneHeartbeat();

    await toggleLiveVisitors(page);
    await test.step("switched off", expectNoRequests);
  });

  test("two browsers see each other's lantern until the server stops", async ({
    page,
    otherPage,
    server,
    consoleErrors,
  }) => {
    const visitors = await Promise.all(
      [page, otherPage].map(async (visitorPage) => {
        const readGlLog = await installGlProbe(visitorPage);
        await openScene(visitorPage, { now: NOW, settings: { residentVisitors: false } });
        await expect.poll(async () => (await readGlLog()).frameCount).toBeGreaterThan(2);
        return {
          page: visitorPage,
          readGlLog,
          emptyDrawCount: (await readGlLog()).lastFrameDrawCount,
        };
      }),
    );

    async function expectEachToSee(indicatorText: string, isAvatarDrawn: boolean): Promise<void> {
      await expect(async () => {
        for (const visitor of visitors) await visitor.page.clock.fastForward("00:30");
        for (const visitor of visitors) {
          await expect(visitor.page.getByTestId("temple-visitors")).toHaveText(indicatorText, {
            timeout: 1000,
          });
        }
      }).toPass(SCENE_TIMEOUT);
      for (const { readGlLog, emptyDrawCount } of visitors) {
        await expect
          .poll(async () => (await readGlLog()).lastFrameDrawCount > emptyDrawCount)
          .toBe(isAvatarDrawn);
      }
    }

    await Promise.all([page, otherPage].map(toggleLiveVisitors));
    await expectEachToSee("1", true);

    await server.stop();
    await expectEachToSee("", false);

    // Chromium logs each refused connection. The app must add nothing of its own.
    expect(consoleErrors.splice(0).filter((text) => !text.includes("net::ERR_"))).toEqual([]);
  });
});
