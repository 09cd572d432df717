import { defineConfig } from "@playwright/test";

import { CHROMIUM_LAUNCH_OPTIONS } from "./test/support/chromium";
import { DEV_ENTRY_URL, PRODUCTION_URL } from "./test/support/origins";

function serveDirectory(directory: string, url: string) {
  const { hostname, port } = new URL(url);
  return {
    command: `npx sirv ${directory} --single --quiet --host ${hostname} --port ${port}`,
    url,
  };
}

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PRODUCTION_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Precaching every sound in each new context would slow all tests.
    serviceWorkers: "block",
    locale: "en-GB",
    timezoneId: "Asia/Bangkok",
  },
  webServer: process.env.APP_URL
    ? []
    : [serveDirectory("dist", PRODUCTION_URL), serveDirectory("dev/dist", DEV_ENTRY_URL)],
});
