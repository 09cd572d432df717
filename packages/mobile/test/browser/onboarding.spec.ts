import { expect, test } from "../support/appTest";

test.use({ locale: "en-LK" });

test("suggests the tradition of the device's region", async ({ page }) => {
  await page.goto("/");
  await page.getByTestId("onboarding-continue").click();
  await expect(page.getByTestId("tradition-sri-lanka")).toBeChecked();
});

test("runs on the first launch only", async ({ page }) => {
  await page.goto("/");
  for (let step = 0; step < 3; step += 1) await page.getByTestId("onboarding-continue").click();
  await expect(page.getByTestId("temple-location")).toBeVisible();
  await page.goto("/more");
  await expect(page.getByTestId("more-screen")).toBeVisible();
});
