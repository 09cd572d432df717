import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";
import { buildSync } from "esbuild";

import { CHROMIUM_LAUNCH_OPTIONS } from "../../test/support/chromium";

/** Loads the module at `entryUrl` into a blank Chromium page, and returns a handle to its exports. */
export async function openScenePage<Exports>(entryUrl: URL) {
  const { outputFiles } = buildSync({
    entryPoints: [fileURLToPath(entryUrl)],
    bundle: true,
    globalName: "entry",
    write: false,
  });
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  page.on("console", (message) => {
    if (message.type() === "error") console.error(message.text());
  });
  page.on("pageerror", console.error);
  await page.addScriptTag({ content: outputFiles[0]!.text });
  return { entry: await page.evaluateHandle<Exports>("entry"), close: () => browser.close() };
}
