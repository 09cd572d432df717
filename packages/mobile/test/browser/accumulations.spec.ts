import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

const accumulation = {
  id: "bows",
  phraseId: null,
  targetCount: 3000,
  openingCount: 500,
  startDate: "2027-01-01",
};

test.beforeEach(async ({ page }) => {
  await openApp(page, "/practice/accumulations", {
    documents: { "accumulations/v1/0": [accumulation] },
  });
  await page.getByTestId("accumulation-edit").click();
});

test("an invalid target shows its limits and keeps the typed text", async ({ page }) => {
  await page.getByTestId("accumulation-target").fill("1.5");
  await page.getByTestId("accumulation-save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a whole number from 1 to 100,000,000.",
    "Correct the marked numbers first.",
  ]);
  await expect(page.getByTestId("accumulation-target")).toHaveValue("1.5");
});

test("a target is deleted after confirmation", async ({ page }) => {
  await page.getByTestId("accumulation-delete").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("accumulations-empty")).toBeVisible();
});
