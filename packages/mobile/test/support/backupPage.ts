import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

export async function pickFile(page: Page, text: string, name = "sessions.csv"): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByTestId("import-pick").click();
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

export async function downloadText(page: Page, buttonTestId: string): Promise<string> {
  const download = page.waitForEvent("download");
  await page.getByTestId(buttonTestId).click();
  return readFile(await (await download).path(), "utf8");
}
