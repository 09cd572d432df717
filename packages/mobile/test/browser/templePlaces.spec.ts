import AxeBuilder from "@axe-core/playwright";

import { ZONE_IDS } from "@/lib/zones";
import { SOUND_DURATIONS_SEC } from "@/services/audio/sounds";

import { expect, test } from "../support/appTest";
import { installAudioProbe } from "../support/audioProbe";
import { openApp } from "../support/openApp";
import { disableWebGl, travelTo } from "../support/temple";

test.describe("without WebGL", () => {
  test.beforeEach(({ page }) => disableWebGl(page));

  test("every place can be reached", async ({ page }) => {
    await openApp(page, "/");
    await expect(page.getByTestId("temple-unavailable")).toBeVisible();
    for (const zone of ZONE_IDS) await travelTo(page, zone);
  });

  test("each place offers its action", async ({ page }) => {
    await openApp(page, "/", {
      now: "2027-05-19T09:00:00+07:00",
      settings: { traditionId: "thailand" },
    });

    await test.step("incense keeps burning after the user leaves the hall", async () => {
      await travelTo(page, "main-hall");
      await page.getByTestId("offer-incense").click();
      await travelTo(page, "gate");
      await travelTo(page, "main-hall");
      await expect(page.getByTestId("incense-burning")).toBeVisible();
    });

    await test.step("the notice board opens the next observance", async () => {
      await travelTo(page, "notice-board");
      await expect(page.getByTestId("notice-today")).toContainText("No observance");
      await page.getByTestId("notice-next").click();
      await expect(page).toHaveURL("/day/2027-05-20");
      await page.goBack();
    });

    await test.step("the bench opens the timer", async () => {
      await travelTo(page, "bench");
      await page.getByTestId("bench-sit").click();
      await page.getByTestId("bench-start-timer").click();
      await expect(page).toHaveURL("/practice/timer");
      await page.goBack();
    });

    await test.step("the library opens Texts", async () => {
      await travelTo(page, "sutra-library");
      await page.getByTestId("open-texts").click();
      await expect(page).toHaveURL("/texts");
    });
  });

  test("roles and labels alone lead from onboarding to the streak", async ({ page }) => {
    const readAudioLog = await installAudioProbe(page);
    const pressButton = (name: string) =>
      page.getByRole("button", { name, exact: true }).press("Enter");

    async function selectPlace(name: string): Promise<void> {
      await pressButton("Places");
      await pressButton(name);
      await expect(page.getByRole("button", { name })).toBeHidden();
      await expect(page.getByRole("status").filter({ hasText: name })).toBeAttached();
    }

    await page.goto("/");
    for (const name of ["Continue", "Continue", "Enter the temple"]) await pressButton(name);
    await selectPlace("Main hall");
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await page.getByRole("radio", { name: "3", exact: true }).press("Enter");
    for (let count = 0; count < 3; count += 1) await pressButton("Bow");
    await selectPlace("Bell pavilion");
    await pressButton("Strike the bell");
    await expect
      .poll(async () => (await readAudioLog()).clips.map((clip) => clip.durationSec))
      .toContain(SOUND_DURATIONS_SEC.greatBell);

    await page.getByRole("tab", { name: "Calendar" }).press("Enter");
    await expect(page.getByRole("button", { name: "Streak in days: 1" })).toBeVisible();
  });
});
