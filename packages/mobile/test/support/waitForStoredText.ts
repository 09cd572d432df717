import { expect, type Page } from "@playwright/test";

function readIndexedDb(key: string): Promise<string> {
  return new Promise((resolve) => {
    const openRequest = indexedDB.open("pinegate");
    openRequest.onsuccess = () => {
      const request = openRequest.result.transaction("records").objectStore("records").get(key);
      request.onsuccess = () => resolve(request.result ?? "");
    };
  });
}

/** Waits until the stored value of `key` contains `text`, so that a reload cannot precede the write. */
export async function waitForStoredText(page: Page, key: string, text: string): Promise<void> {
  await expect.poll(() => page.evaluate(readIndexedDb, key)).toContain(text);
}
