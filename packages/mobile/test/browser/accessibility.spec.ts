import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "../support/appTest";
import { findOverflowingText } from "../support/findOverflowingText";
import { openApp, setTextScale } from "../support/openApp";
import { FULL_TOUR, runTour } from "../support/screenTour";
import { startTour } from "../support/startTour";

const ONBOARDING_STEP_COUNT = 3;

async function findAxeViolations(page) {
  // The app has no frames, and legacy mode avoids opening a second page for each scan.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const theme of ["light", "dark"] as const) {
  test(`no screen has an axe violation in the ${theme} theme`, async ({ page }) => {
    await startTour(page, { theme });
    await runTour(page, FULL_TOUR, async (name) => {
      expect.soft(await findAxeViolations(page), name).toEqual([]);
    });
  });

  test(`onboarding has no axe violation in the ${theme} theme`, async ({ page }) => {
    await openApp(page, "/", { settings: { theme, hasOnboarded: false } });
    for (let step = 1; step <= ONBOARDING_STEP_COUNT; step += 1) {
      await page.getByText(`Step ${step} of`).waitFor();
      expect(await findAxeViolations(page)).toEqual([]);
      await page.getByTestId("onboarding-continue").click();
    }
  });
}

test("a switch can be reached and toggled with the keyboard", async ({ page }) => {
  await openApp(page, "/settings");
  const chantingSwitch = page.getByRole("switch", { name: "Play chanting" });
  await page.getByTestId("settings-theme-dark").focus();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Space");
  await expect(chantingSwitch).not.toBeChecked();
});

test.describe("with 200% text on a 320x568 screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => setTextScale(page, 2));

  for (const locale of ["en", "de", "si", "my"] as const) {
    test(`no screen in ${locale} hides text`, async ({ page }) => {
      await startTour(page, { locale });
      await runTour(page, FULL_TOUR, async (name) => {
        expect.soft(await findOverflowingText(page), name).toEqual([]);
      });
    });
  }

  test("onboarding in Sinhala can be completed", async ({ page }) => {
    await openApp(page, "/", { settings: { locale: "si", hasOnboarded: false } });
    for (let step = 1; step <= ONBOARDING_STEP_COUNT; step += 1) {
      await expect(page.getByTestId("onboarding-continue")).toBeInViewport({ ratio: 1 });
      expect(await findOverflowingText(page)).toEqual([]);
      await page.getByTestId("onboarding-continue").click();
    }
    await expect(page.getByTestId("temple-screen")).toBeVisible();
  });
});
