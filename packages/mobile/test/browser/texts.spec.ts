import type { Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";
import { waitForStoredText } from "../support/waitForStoredText";

/** Counts the loaded scripts that contain the body of a text. */
function countLoadedTexts(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const urls = performance
      .getEntriesByType("resource")
      .map(({ name }) => name)
      .filter((url) => url.endsWith(".js"));
    const scripts = await Promise.all(
      [...new Set(urls)].map(async (url) => (await fetch(url)).text()),
    );
    return scripts.filter((script) => script.includes("body:[{number:")).length;
  });
}

test("start-up loads no text, and browsing the contents loads only the day's", async ({ page }) => {
  await openApp(page, "/practice");
  await expect(page.getByTestId("texts-screen")).toBeAttached();
  expect(await countLoadedTexts(page)).toBe(0);
  await page.getByTestId("tab-texts").click();
  await expect(page.getByTestId("verse-of-the-day")).toBeVisible();
  await page.getByTestId("collection-suttas").click();
  await expect(page.getByTestId(/^text-/)).toHaveCount(20);
  expect(await countLoadedTexts(page)).toBe(1);
});

test("submitting a reference opens its verse", async ({ page }) => {
  await openApp(page, "/texts");
  await page.getByTestId("texts-search").fill("dhp 190");
  await page.getByTestId("texts-search").press("Enter");
  await expect(page.getByTestId("passage-190")).toBeInViewport({ ratio: 0.99 });
});

test("a search result opens with its match on screen, far into a long passage", async ({
  page,
}) => {
  await openApp(page, "/texts");
  await page.getByTestId("texts-search").fill("THOUSAND monks were");
  await page.getByTestId("search-result").first().click();
  await expect(page.getByTestId("reader-scroll").getByTestId("search-match")).toBeInViewport();
});

test("the verse of the day comes from the chosen text", async ({ page }) => {
  await openApp(page, "/texts");
  await page.getByTestId("collection-suttas").click();
  await page.getByTestId("text-snp1.8").click();
  await page.getByTestId("reader-options").click();
  await page.getByTestId("reader-verse-source").click();
  await page.getByTestId("sheet-close").click();
  await page.goBack();
  await page.goBack();
  await expect(page.getByTestId("verse-reference")).toContainText("Snp 1.8:");
});

test("a bookmark survives a restart and opens at its verse", async ({ page }) => {
  await openApp(page, "/texts/read/dhp-26");
  await page.getByTestId("passage-410").click();
  await page.getByTestId("passage-bookmark").click();
  await expect(page.getByRole("button", { name: "Dhp 410, Bookmarked" })).toBeVisible();
  await waitForStoredText(page, "bookmarks/v1/0", "dhp-26");
  await page.goto("/texts/bookmarks");
  await page.getByTestId("bookmark").click();
  await expect(page.getByTestId("passage-410")).toBeInViewport({ ratio: 0.99 });
});

test("removing a bookmark can be undone", async ({ page }) => {
  const bookmark = {
    id: "a",
    textItemId: "mn10",
    passageNumber: 2,
    createdAt: "2027-01-01T00:00:00Z",
  };
  await openApp(page, "/texts/bookmarks", { documents: { "bookmarks/v1/0": [bookmark] } });
  await page.getByRole("button", { name: "Remove bookmark" }).click();
  await expect(page.getByText("No bookmarks yet")).toBeVisible();
  await page.getByTestId("snack-action").click();
  await expect(page.getByTestId("bookmark")).toContainText("MN 10:2");
});

test("a link to an unknown text offers the collections", async ({ page }) => {
  await openApp(page, "/texts/read/mn999");
  await expect(
    page.getByTestId("missing-text-screen").getByTestId("collection-suttas"),
  ).toBeVisible();
});
