import type { ReadingPosition } from "@/store/readingPositions";

/** The blocks before the first passage and after the last are measured under these numbers. */
export const HEADER_NUMBER = 0;
export const FOOTER_NUMBER = Infinity;

const OFFSET_TOLERANCE = 2;

export type ScrollAnchor = Pick<ReadingPosition, "passageNumber" | "fraction">;
type ScrollMetrics = { offset: number; contentHeight: number; viewportHeight: number };

export function isStartAnchor({ passageNumber, fraction }: ScrollAnchor): boolean {
  return passageNumber === HEADER_NUMBER && fraction === 0;
}

/**
 * Converts between scroll offsets and an anchor in the text, which survives a change of font size
 * or width. It sums block heights, because a browser reports a layout only when the size changes.
 */
export function createScrollTracker(passageNumbers: number[], initialAnchor: ScrollAnchor) {
  const blockNumbers = [HEADER_NUMBER, ...passageNumbers, FOOTER_NUMBER];
  const heights = new Map<number, number>();
  let anchor = initialAnchor;
  let needsRestore = true;
  let earlyScroll: ScrollMetrics | null = null;

  const getHeight = (blockNumber: number) => heights.get(blockNumber) ?? 0;

  function getTop(blockNumber: number): number {
    const earlierNumbers = blockNumbers.filter((number) => number < blockNumber);
    return earlierNumbers.reduce((sum, number) => sum + getHeight(number), 0);
  }

  function getMeasuredHeight(): number {
    return getTop(FOOTER_NUMBER) + getHeight(FOOTER_NUMBER);
  }

  function getAnchorOffset(): number {
    return getTop(anchor.passageNumber) + anchor.fraction * getHeight(anchor.passageNumber);
  }

  function findAnchor(offset: number): ScrollAnchor {
    let remaining = Math.max(0, offset);
    for (const passageNumber of [HEADER_NUMBER, ...passageNumbers]) {
      const height = getHeight(passageNumber);
      if (remaining < height) return { passageNumber, fraction: remaining / height };
      remaining -= height;
    }
    return { passageNumber: Math.max(...passageNumbers), fraction: 1 };
  }

  function setHeight(blockNumber: number, height: number): void {
    // A screen that another one covers reports a height of 0 in a browser.
    if (height > 0) heights.set(blockNumber, height);
    needsRestore = true;
  }

  /** Returns the offset to scroll to after a layout, or null until every block is measured. */
  function restoreOffset(): number | null {
    if (heights.size < blockNumbers.length) return null;
    needsRestore = false;
    return getAnchorOffset();
  }

  /** Returns the new position, or null when a layout or a restore caused the scroll. */
  function trackScroll(metrics: ScrollMetrics) {
    const { offset, contentHeight, viewportHeight } = metrics;
    // A layout cannot scroll a text that is at its start, so this scroll is the user's.
    if (needsRestore && isStartAnchor(anchor)) earlyScroll = metrics;
    // Each block's height may be rounded by up to one point.
    const hasStaleHeights = Math.abs(contentHeight - getMeasuredHeight()) > blockNumbers.length;
    const maxOffset = Math.max(0, contentHeight - viewportHeight);
    const isAtAnchor = Math.abs(offset - Math.min(getAnchorOffset(), maxOffset)) < OFFSET_TOLERANCE;
    if (needsRestore || hasStaleHeights || isAtAnchor) return null;

    anchor = findAnchor(offset);
    return { ...anchor, isAtEnd: maxOffset - offset <= 2 * OFFSET_TOLERANCE };
  }

  /** After `restoreOffset`, returns the position of a scroll that preceded the measurements. */
  function trackEarlyScroll() {
    const metrics = earlyScroll;
    earlyScroll = null;
    return metrics && trackScroll({ ...metrics, contentHeight: getMeasuredHeight() });
  }

  return { setHeight, restoreOffset, trackScroll, trackEarlyScroll };
}
