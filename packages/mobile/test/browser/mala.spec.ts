import { buildSession } from "../fakes/buildSession";
import { expect, test } from "../support/appTest";
import { leaveAndOpenLog, tapWithTwoThumbs } from "../support/counters";
import { openApp } from "../support/openApp";

const now = "2027-01-08T09:00:00+07:00";

test("one mala round after two days of practice makes a streak of 3", async ({ page }) => {
  const sessions = ["2027-01-06", "2027-01-07"].map((localDate) => buildSession({ localDate }));
  await openApp(page, "/practice/mala", { now, sessions });
  await page.getByTestId("mala-goal-21").click();
  await tapWithTwoThumbs(page.getByTestId("mala-pad"), 21);
  await expect(page.getByRole("main").getByRole("status")).toHaveText("Round 1 complete");
  await leaveAndOpenLog(page);
  await expect(page.getByTestId("log-streak")).toHaveText("3");
});

test("250 taps with two thumbs on an unlimited mala are logged as 250", async ({ page }) => {
  await openApp(page, "/practice/mala", { now });
  await page.getByTestId("mala-goal-unlimited").click();
  await tapWithTwoThumbs(page.getByTestId("mala-pad"), 250);
  await expect(page.getByTestId("mala-count")).toHaveText("250");
  await leaveAndOpenLog(page);
  await expect(page.getByTestId("log-today-mala")).toHaveText("250");
  await expect(page.getByTestId("session-edit")).toHaveCount(1);
});

test("each kind of input counts exactly one bead", async ({ page }) => {
  await openApp(page, "/practice/mala");
  const pad = page.getByRole("button", { name: "Count a bead" });
  const inputs = [
    () => pad.tap(),
    () => pad.click(),
    () => pad.click({ delay: 300 }),
    () => pad.press("Enter"),
    () => pad.press("Space"),
    // A screen reader can activate a button without any pointer event.
    () => pad.dispatchEvent("click"),
  ];
  for (const [index, sendInput] of inputs.entries()) {
    await sendInput();
    await expect(page.getByTestId("mala-count")).toHaveText(String(index + 1));
  }
});

test("Undo, Reset and changes of goal or phrase keep the log exact", async ({ page }) => {
  await openApp(page, "/practice/mala", { now, settings: { malaGoal: 21 } });
  const pad = page.getByTestId("mala-pad");
  await tapWithTwoThumbs(pad, 21);
  await page.getByTestId("mala-undo").click();
  await expect(page.getByTestId("mala-count")).toHaveText("20");
  await page.getByTestId("mala-goal-54").click();
  await tapWithTwoThumbs(pad, 4);
  await page.getByTestId("mala-reset").click();
  await tapWithTwoThumbs(pad, 2);
  await page.getByTestId("mala-phrase").click();
  await page.getByTestId("phrase-mani").click();
  await pad.tap();
  await leaveAndOpenLog(page);
  await expect(page.getByTestId("log-today-mala")).toHaveText("27");
});

test("an unfinished count is logged once after the page is killed", async ({ page }) => {
  await openApp(page, "/practice/mala", { now });
  await tapWithTwoThumbs(page.getByTestId("mala-pad"), 7);
  await page.waitForTimeout(1000);
  await page.goto("/log");
  await expect(page.getByTestId("log-today-mala")).toHaveText("7");
  await page.reload();
  await expect(page.getByTestId("log-today-mala")).toHaveText("7");
});

test("beads counted with a custom phrase add to its accumulation", async ({ page }) => {
  await openApp(page, "/practice/mala", { now });
  await page.getByTestId("mala-phrase").click();
  await page.getByTestId("phrase-add").click();
  await page.getByTestId("phrase-text").fill(" Gate gate <pāragate> ");
  await page.getByTestId("phrase-save").click();
  await tapWithTwoThumbs(page.getByTestId("mala-pad"), 10);
  await page.getByTestId("page-back").click();
  await page.getByTestId("practice-accumulations").click();
  await page.getByTestId("accumulation-add").click();
  await page.getByTestId("accumulation-subject").click();
  await page.getByRole("radio", { name: "Gate gate <pāragate>" }).click();
  await page.getByTestId("accumulation-opening").fill("๙๙,๙๐๐");
  await page.getByTestId("accumulation-save").click();
  await expect(page.getByTestId("accumulation-count")).toHaveText("99,910");
  await expect(page.getByTestId("accumulation-finish")).toHaveText(
    "Likely finish: 17 January 2027",
  );
});
