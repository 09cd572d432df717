import type { Page } from "@playwright/test";

import type { PracticeSession } from "@/lib/practice/practiceSession";
import type { Settings } from "@/store/settings";

import { createFakeStorage } from "../fakes/fakeStorage";
import { createTestRuntime } from "../fakes/testRuntime";

type AppState = {
  settings?: Partial<Settings>;
  sessions?: PracticeSession[];
  /** Other stored values by key, such as `presets/v1/0`. */
  documents?: Record<string, unknown>;
  /** Installs Playwright's clock at this instant. Time keeps running from there. */
  now?: string;
};

async function buildStorageEntries({ settings, sessions = [], documents = {} }: AppState) {
  const storage = createFakeStorage();
  const runtime = createTestRuntime({ storage });
  await runtime.settings.update((defaults) => ({ ...defaults, hasOnboarded: true, ...settings }));
  await runtime.practiceLog.saveSessions(sessions);
  for (const [key, value] of Object.entries(documents))
    await storage.setItem(key, JSON.stringify(value));
  return [...storage.entries];
}

function writeIndexedDb(entries: [string, string][]): Promise<void> {
  return new Promise((resolve) => {
    const request = indexedDB.open("pinegate");
    request.onupgradeneeded = () => request.result.createObjectStore("records");
    request.onsuccess = () => {
      const transaction = request.result.transaction("records", "readwrite");
      for (const [key, value] of entries) transaction.objectStore("records").put(value, key);
      transaction.oncomplete = () => resolve(request.result.close());
    };
  });
}

/** Opens `path` as a user who has finished onboarding and has the given records. */
export async function openApp(page: Page, path: string, state: AppState = {}): Promise<void> {
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }), {
    times: 1,
  });
  await page.goto("/blank");
  await page.evaluate(writeIndexedDb, await buildStorageEntries(state));
  if (state.now) await page.clock.install({ time: state.now });
  await page.goto(path);
}

/** Sets the browser's default text size, as a user does in its settings. Call before `openApp`. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.enable");
  await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
}
