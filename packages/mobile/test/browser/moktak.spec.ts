import { expect, test } from "../support/appTest";
import { leaveAndOpenLog, tapWithTwoThumbs } from "../support/counters";
import { openApp } from "../support/openApp";

test("a run of 10 seconds by hand is logged with its strikes", async ({ page }) => {
  await openApp(page, "/practice/moktak", { now: "2027-01-08T09:00:00+07:00" });
  await tapWithTwoThumbs(page.getByTestId("moktak-pad"), 4);
  await page.clock.fastForward(10_000);
  await page.getByTestId("moktak-pad").tap();
  await leaveAndOpenLog(page);
  await expect(page.getByTestId("log-today-moktak")).toHaveText("5");
});

test("Auto counts the strikes that it plays", async ({ page }) => {
  await openApp(page, "/practice/moktak");
  await page.getByRole("switch", { name: "Auto" }).click();
  await page.getByRole("slider", { name: "Beats per minute" }).press("End");
  const readStrikeCount = async () => Number(await page.getByTestId("moktak-count").textContent());
  await expect.poll(readStrikeCount).toBeGreaterThan(3);
});
