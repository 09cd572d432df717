import type { Page } from "@playwright/test";

function collectBrokenWords(): string[] {
  // A range that starts just after a soft hyphen would include the hyphen on the line above.
  const WORD_PATTERN = /(?<!\u00ad)[\p{L}\p{M}\p{Join_Control}]+/gu;
  // These scripts have no spaces between words, so a run of their letters may wrap.
  const UNSPACED_SCRIPT_PATTERN =
    /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}\p{sc=Tibt}]/u;

  const brokenWords = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    // A status is spoken only, from a box one pixel wide.
    if (!element?.checkVisibility() || element.role === "status") continue;
    for (const { 0: word, index } of (node as Text).data.matchAll(WORD_PATTERN)) {
      if (UNSPACED_SCRIPT_PATTERN.test(word)) continue;
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(word);
    }
  }
  return brokenWords;
}

/** Returns each visible word that is split across two lines. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(collectBrokenWords);
}
