import path from "node:path";

import type { FileChooser, Page } from "@playwright/test";

import { expect, test } from "../support/appTest";
import { installChantProbe } from "../support/chantProbe";
import { openApp } from "../support/openApp";
import { disableWebGl } from "../support/temple";

const AUDIO_FILE_PATH = path.join(__dirname, "../../assets/sounds/bowl.wav");
const BUILT_IN_CHANT = { playingUrls: [expect.stringMatching(/chant.*\.m4a/)] };
const CUSTOM_CHANT = { playingUrls: [expect.stringMatching(/^blob:/)] };

async function chooseFile(page: Page, file: Parameters<FileChooser["setFiles"]>[0]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByTestId("chant-choose-file").click();
  await (await fileChooser).setFiles(file);
}

async function startTempleChant(page: Page) {
  const readChantLog = await installChantProbe(page);
  await disableWebGl(page);
  await openApp(page, "/");
  await page.getByTestId("temple-location").click();
  await expect.poll(readChantLog).toMatchObject(BUILT_IN_CHANT);
  return readChantLog;
}

test("one button in the temple turns the chanting off", async ({ page }) => {
  const readChantLog = await startTempleChant(page);

  await page.getByRole("switch", { name: "Chanting" }).click();

  await expect.poll(readChantLog).toMatchObject({ playingUrls: [] });
});

test("the button resumes a chant that the system paused", async ({ page }) => {
  const readChantLog = await startTempleChant(page);
  await page.evaluate(() => window.chantLog.streams.forEach((stream) => stream.pause()));

  await page.getByRole("switch", { name: "Chanting", checked: false }).click();

  await expect.poll(readChantLog).toMatchObject(BUILT_IN_CHANT);
});

test("the user's file plays after a restart, until the built-in chant is selected", async ({
  page,
}) => {
  const readChantLog = await installChantProbe(page);
  await openApp(page, "/settings");
  await chooseFile(page, AUDIO_FILE_PATH);
  await expect(page.getByRole("radio", { name: "bowl.wav" })).toBeChecked();

  await page.reload();
  await page.getByTestId("private-listening-toggle").click();
  await expect.poll(readChantLog).toMatchObject(CUSTOM_CHANT);

  await page.getByTestId("chant-built-in").click();
  await expect.poll(readChantLog).toMatchObject(BUILT_IN_CHANT);
});

test("a file that is not audio is rejected with the reason", async ({ page }) => {
  await openApp(page, "/settings");
  await chooseFile(page, {
    name: "notes.mp3",
    mimeType: "audio/mpeg",
    buffer: Buffer.from("text"),
  });

  await expect(page.getByTestId("chant-error")).toContainText("cannot be played");
  await expect(page.getByTestId("chant-built-in")).toBeChecked();
});

test("returning to the temple reuses the chant's audio element", async ({ page }) => {
  const readChantLog = await installChantProbe(page);
  await disableWebGl(page);
  await openApp(page, "/more");

  for (let visit = 0; visit < 3; visit += 1) {
    await page.getByTestId("tab-temple").click();
    await expect.poll(readChantLog).toMatchObject({ ...BUILT_IN_CHANT, elementCount: 1 });
    await page.getByTestId("tab-more").click();
    await expect.poll(readChantLog).toMatchObject({ playingUrls: [] });
  }
});
