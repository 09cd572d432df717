import { LANGUAGE_CODES } from "@/i18n/languages";
import ENGLISH_MESSAGES from "@/i18n/locales/en/messages.json";

import { expect, test } from "../support/appTest";
import { findOverflowingText } from "../support/findOverflowingText";
import { openApp } from "../support/openApp";
import { MAIN_SCREEN_TOUR, runTour } from "../support/screenTour";
import { startTour } from "../support/startTour";

const RAW_KEY_PATTERN = new RegExp(
  `\\b(${Object.keys(ENGLISH_MESSAGES).join("|")})\\.[a-z]|\\{\\{`,
);

test.use({ viewport: { width: 360, height: 740 } });

for (const locale of LANGUAGE_CODES) {
  test(`the main screens in ${locale} have no overflow or raw key`, async ({ page }) => {
    await startTour(page, { locale });
    await runTour(page, MAIN_SCREEN_TOUR, async (name) => {
      expect.soft(await findOverflowingText(page), name).toEqual([]);
      expect.soft(await page.locator("body").innerText(), name).not.toMatch(RAW_KEY_PATTERN);
    });
  });
}

test("choosing a language applies it at once", async ({ page }) => {
  await openApp(page, "/languages");
  await page.getByTestId("language-ko").click();
  await expect(page.getByRole("heading")).toHaveText("언어");
});

for (const locale of ["ar", "he"] as const) {
  test(`${locale} is laid out right to left`, async ({ page }) => {
    await openApp(page, "/more", { settings: { locale } });
    const firstTab = await page.getByTestId("tab-temple").boundingBox();
    const lastTab = await page.getByTestId("tab-more").boundingBox();
    expect(firstTab.x).toBeGreaterThan(lastTab.x);
  });
}

test("only the catalogue in use is downloaded", async ({ page }) => {
  const catalogueUrls = [];
  page.on(
    "request",
    (request) => /\/messages-/.test(request.url()) && catalogueUrls.push(request.url()),
  );
  await openApp(page, "/more", { settings: { locale: "th" } });
  await page.getByTestId("more-screen").waitFor();
  expect(catalogueUrls).toHaveLength(1);
});
