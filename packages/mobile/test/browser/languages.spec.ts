import { test as baseTest } from "@playwright/test";

import { LANGUAGE_CODES } from "@/i18n/languages";
import ENGLISH_MESSAGES from "@/i18n/locales/en/messages.json";

import { expect, test } from "../support/appTest";
import { findBrokenWords } from "../support/findBrokenWords";
import { findOverflowingText } from "../support/findOverflowingText";
import { openApp } from "../support/openApp";
import { defineLanguageSwitch, MAIN_SCREEN_TOUR, runTour } from "../support/screenTour";
import { startTour } from "../support/startTour";

const LANGUAGES_PER_TEST = 10;
const CATALOGUE_URL_PATTERN = /\/messages-/;
const RAW_KEY_PATTERN = new RegExp(
  `\\b(${Object.keys(ENGLISH_MESSAGES).join("|")})\\.[a-z]|\\{\\{`,
);

test.use({ viewport: { width: 360, height: 740 } });

// Each test switches among several languages, since starting the app costs as much as a tour.
for (let startIndex = 0; startIndex < LANGUAGE_CODES.length; startIndex += LANGUAGES_PER_TEST) {
  const languages = LANGUAGE_CODES.slice(startIndex, startIndex + LANGUAGES_PER_TEST);
  test(`the main screens have no overflow, broken word or raw key in ${languages.join(", ")}`, async ({
    page,
  }) => {
    for (const [index, locale] of languages.entries()) {
      if (index === 0) await startTour(page, { locale });
      else await runTour(page, [defineLanguageSwitch(locale)]);
      await expect(page.locator("html")).toHaveAttribute("lang", locale);
      await runTour(page, MAIN_SCREEN_TOUR, async (name) => {
        const [overflowingText, brokenWords, text] = await Promise.all([
          findOverflowingText(page),
          findBrokenWords(page),
          page.evaluate(() => document.body.innerText),
        ]);
        expect
          .soft(
            { overflowingText, brokenWords, rawKey: text.match(RAW_KEY_PATTERN)?.[0] },
            `${name} in ${locale}`,
          )
          .toEqual({ overflowingText: [], brokenWords: [], rawKey: undefined });
      });
    }
  });
}

test("the main screens in Burmese have no Western digits", async ({ page }) => {
  await startTour(page, { locale: "my" });
  await runTour(page, MAIN_SCREEN_TOUR, async (name) => {
    const texts = await page.locator("#root :lang(my):not(:has(*))").allTextContents();
    expect
      .soft(
        texts.filter((text) => /\d/.test(text)),
        name,
      )
      .toEqual([]);
  });
});

test("Day Detail does not translate a lunar date that is already in the app's language", async ({
  page,
}) => {
  await openApp(page, "/day/2027-05-20", { settings: { locale: "ko", traditionId: "korea" } });
  await expect(page.getByTestId("day-dates").getByText("음력 4월 15일")).toHaveCount(1);
});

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
    (request) => CATALOGUE_URL_PATTERN.test(request.url()) && catalogueUrls.push(request.url()),
  );
  await openApp(page, "/more", { settings: { locale: "th" } });
  await page.getByTestId("more-screen").waitFor();
  expect(catalogueUrls).toHaveLength(1);
});

// These use Playwright's own `test`, since the browser logs each failed download as an error.
baseTest.describe("when a catalogue cannot be downloaded", () => {
  baseTest.beforeEach(({ page }) => page.route(CATALOGUE_URL_PATTERN, (route) => route.abort()));

  baseTest("choosing its language says so in the current language", async ({ page }) => {
    await openApp(page, "/languages");
    await page.getByTestId("language-ko").click();
    await expect(page.getByRole("status")).toHaveText(ENGLISH_MESSAGES.common.checkConnection);
    await expect(page.getByTestId("language-en")).toBeChecked();
  });

  baseTest("choosing its language again works once it can be", async ({ page }) => {
    await openApp(page, "/languages");
    await page.getByTestId("language-ko").click();
    await expect(page.getByRole("status")).not.toBeEmpty();
    await page.unroute(CATALOGUE_URL_PATTERN);
    await page.getByTestId("language-ko").click();
    await expect(page.getByRole("heading")).toHaveText("언어");
  });

  baseTest("the app starts in English", async ({ page }) => {
    await openApp(page, "/languages", { settings: { locale: "ko" } });
    await expect(page.getByRole("heading")).toHaveText("Languages");
  });
});
