import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";
import { waitForStoredText } from "../support/waitForStoredText";

/** Lists the fonts that Chromium used for the glyphs of the first element that matches `selector`. */
async function listRenderedFonts(page: Page, selector: string): Promise<string[]> {
  await expect(page.locator(selector).first()).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const { root } = await session.send("DOM.getDocument");
  await session.send("CSS.enable");
  const { nodeId } = await session.send("DOM.querySelector", { nodeId: root.nodeId, selector });
  const { fonts } = await session.send("CSS.getPlatformFontsForNode", { nodeId });
  return fonts.map(
    ({ familyName, isCustomFont }) => `${familyName}${isCustomFont ? " (bundled)" : ""}`,
  );
}

async function scrollToPassage(page: Page, passageNumber: number): Promise<void> {
  const passage = page.getByTestId(`passage-${passageNumber}`);
  await page.getByTestId("reader-scroll").hover();
  const { y } = (await passage.boundingBox())!;
  await page.mouse.wheel(0, y - 50);
  await expect(passage).toBeInViewport();
}

test("Continue reading returns to the same paragraph of a long sutta after a restart", async ({
  page,
}) => {
  await openApp(page, "/texts/read/mn10");
  await scrollToPassage(page, 36);
  await waitForStoredText(page, "readingPositions/v1/0", '"passageNumber":36');
  await page.goto("/texts");
  await page.getByTestId("texts-continue").click();
  await expect(page.getByTestId("passage-36")).toBeInViewport();
  await expect(page.getByTestId("passage-35")).not.toBeInViewport();
});

test("the paragraph stays on screen when the text size and the window change", async ({ page }) => {
  await openApp(page, "/texts/read/mn118?verse=30");
  await page.getByTestId("reader-options").click();
  await page.getByRole("slider").press("End");
  await page.getByTestId("sheet-close").click();
  await expect(page.getByTestId("passage-30")).toBeInViewport();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByTestId("text-mn118")).toBeInViewport();
  await expect(page.getByTestId("passage-30")).toBeInViewport();
});

test("Next opens the following chapter at its start", async ({ page }) => {
  await openApp(page, "/texts/read/dhp-01?verse=20");
  await page.getByTestId("reader-next").click();
  await expect(page.getByRole("heading", { name: "Heedfulness" })).toBeInViewport();
  await expect(page).toHaveURL("/texts/read/dhp-02");
});

test("a verse is copied with its reference, using only the keyboard", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, "/texts/read/dhp-01");
  await page.getByRole("button", { name: "Dhp 5", exact: true }).press("Enter");
  await page.getByRole("button", { name: "Copy" }).press("Enter");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^For never in this world\n.+ageless law\.\n\n— Dhp 5$/s);
});

test("Sinhala menus draw romanised Pali wholly in the bundled font", async ({ page }) => {
  await openApp(page, "/texts/read/three-refuges", {
    settings: { locale: "si", paliScript: "latin" },
  });
  expect(await listRenderedFonts(page, "[lang=pi]")).toEqual(["Noto Serif (bundled)"]);
});

test("English menus leave Pali in Sinhala script to the system font", async ({ page }) => {
  await openApp(page, "/texts/read/three-refuges");
  await page.getByTestId("reader-options").click();
  await page.getByTestId("pali-script-sinhala").click();
  const line = page.getByText("ධම්මං සරණං ගච්ඡාමි.", { exact: true });
  await expect(line).toHaveAttribute("lang", "si");
  await expect(line).not.toHaveCSS("font-family", /Noto\w+_/);
});

test("a screen reader finds a whole chapter in order, one verse at a time", async ({ page }) => {
  await openApp(page, "/texts/read/dhp-26");
  await expect(page.getByRole("listitem")).toHaveCount(41);
  const tree = await page.getByRole("list").ariaSnapshot();
  const verses = [...tree.matchAll(/- listitem:\s+- button "Dhp (\d+)".*\s+- text: .{40,}/g)];
  expect(verses.map(([, number]) => Number(number))).toEqual(
    Array.from({ length: 41 }, (_, index) => 383 + index),
  );
});

test("under Arabic menus, English is labelled, tagged and left to right", async ({ page }) => {
  await openApp(page, "/texts/read/dhp-01", { settings: { locale: "ar" } });
  await expect(page.getByTestId("texts-fallback")).toBeVisible();
  await expect(page.getByText("For never in this world")).toHaveAttribute("lang", "en");
  await expect(page.getByTestId("passage-5")).toHaveCSS("direction", "ltr");
});

test("the tab, the search results and the wide Reader have no axe violations", async ({ page }) => {
  const listViolations = async () => (await new AxeBuilder({ page }).analyze()).violations;
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, "/texts");
  await expect(page.getByTestId("verse-of-the-day")).toBeVisible();
  expect(await listViolations()).toEqual([]);
  await page.getByTestId("texts-search").fill("saranam");
  await expect(page.getByTestId("search-result").first()).toBeVisible();
  expect(await listViolations()).toEqual([]);
  await page.getByTestId("search-result").first().click();
  await expect(page.getByTestId("passage-1")).toBeVisible();
  expect(await listViolations()).toEqual([]);
});
