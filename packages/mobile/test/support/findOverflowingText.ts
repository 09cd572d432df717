import type { Page } from "@playwright/test";

function collectOverflowingText(): string[] {
  const TOLERANCE_PX = 2;

  function isOverflowing(textElement: HTMLElement): boolean {
    const text = textElement.getBoundingClientRect();
    if (textElement.scrollWidth > textElement.clientWidth + TOLERANCE_PX) return true;

    let isInScrollView = false;
    for (let parent = textElement.parentElement; parent; parent = parent.parentElement) {
      const box = parent.getBoundingClientRect();
      if (box.width === 0 || box.height === 0) continue;
      isInScrollView ||= getComputedStyle(parent).overflowY === "auto";
      const horizontalExcess = Math.max(box.left - text.left, text.right - box.right);
      const verticalExcess = isInScrollView
        ? 0
        : Math.max(box.top - text.top, text.bottom - box.bottom);
      if (Math.max(horizontalExcess, verticalExcess) > TOLERANCE_PX) return true;
    }
    return false;
  }

  // AppText gives every text element a `dir` attribute. Text with the status role is spoken only.
  return [...document.body.querySelectorAll<HTMLElement>("[dir]:not(:has(div), [role=status])")]
    .filter((element) => element.innerText && element.checkVisibility() && isOverflowing(element))
    .map((element) => element.innerText);
}

/** Returns each text that extends past a container and cannot be scrolled into view. */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate(collectOverflowingText);
}
