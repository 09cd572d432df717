import type { Page } from "@playwright/test";

/** Records React commits. Call before `openApp`. Returns a function that counts them. */
export async function installCommitProbe(page: Page): Promise<() => Promise<number>> {
  // Source text, because tsx adds a `__name` helper to named functions that the page lacks.
  await page.addInitScript(`window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => performance.mark("commit"),
  }`);
  return () => page.evaluate(() => performance.getEntriesByName("commit").length);
}
