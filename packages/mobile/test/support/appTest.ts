import { test as baseTest, expect } from "@playwright/test";

// Chromium's software renderer and Playwright log these themselves.
const TOOLING_MESSAGE_PATTERN = /GL Driver Message|software WebGL|blocked by Playwright/;

/** Playwright's `test`, which also fails when the app logs an error or a warning. */
export const test = baseTest.extend<{ consoleErrors: string[] }>({
  consoleErrors: [
    async ({ page }, use) => {
      const messages: string[] = [];
      page.on("pageerror", (error) => messages.push(error.message));
      page.on("console", (message) => {
        const isError = message.type() === "error" || message.type() === "warning";
        if (isError && !TOOLING_MESSAGE_PATTERN.test(message.text())) messages.push(message.text());
      });
      await use(messages);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
