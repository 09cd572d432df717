import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "../support/appTest";
import { findBrokenWords } from "../support/findBrokenWords";
import { findOverflowingText } from "../support/findOverflowingText";
import { openApp, setTextScale } from "../support/openApp";
import { FULL_TOUR, runPointerTour, runTour } from "../support/screenTour";
import { startTour } from "../support/startTour";

const ONBOARDING_STEP_COUNT = 3;

async function findAxeViolations(page) {
  // The app has no frames, and legacy mode avoids opening a second page for each scan.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. Returns each enabled control that takes no focus or does not show it. */
function findControlsWithoutFocusRing() {
  const root = document.querySelector("[aria-modal]") ?? document;
  const controls = root.querySelectorAll(
    "button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]",
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && control.ariaDisabled !== "true")
    .filter((control) => {
      control.focus({ preventScroll: true });
      const hasRing = getComputedStyle(control).outlineStyle !== "none";
      return control.tabIndex < 0 || document.activeElement !== control || !hasRing;
    })
    .map((control) => control.dataset.testid ?? control.outerHTML);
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

test("every control takes keyboard focus and shows it", async ({ page }) => {
  await startTour(page, {});
  await runTour(page, FULL_TOUR, async (name) => {
    await page.keyboard.press("Tab");
    expect.soft(await page.evaluate(findControlsWithoutFocusRing), name).toEqual([]);
  });
});

for (const [name, path, testID] of [
  ["sheet", "/practice/accumulations", "accumulation-add"],
  ["dialog", "/settings", "reset-data"],
]) {
  test(`Escape closes a ${name} and returns focus to its button`, async ({ page }) => {
    await openApp(page, path);
    await page.getByTestId(testID).press("Enter");
    await page.getByRole("dialog").waitFor();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page.getByTestId(testID)).toBeFocused();
  });
}

test("Shift+Tab wraps to the last button of a sheet", async ({ page }) => {
  await openApp(page, "/log");
  await page.getByTestId("session-add").press("Enter");
  await page.getByRole("dialog").locator(":focus").waitFor({ state: "attached" });
  await page.keyboard.press("Shift+Tab");
  await expect(page.getByTestId("session-save")).toBeFocused();
});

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
      await runPointerTour(page, FULL_TOUR, async (name) => {
        expect.soft(await findOverflowingText(page), name).toEqual([]);
      });
    });
  }

  for (const [locale, path, word] of [
    ["fr", "/log", "Prosternations"],
    ["es", "/practice", "Temporizador"],
  ] as const) {
    test(`${path} in ${locale} keeps "${word}" on one line`, async ({ page }) => {
      await openApp(page, path, { settings: { locale } });
      await page.getByText(word).first().waitFor();
      expect(await findBrokenWords(page)).not.toContain(word);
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
