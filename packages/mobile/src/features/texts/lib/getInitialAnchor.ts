import type { Passage } from "@/lib/texts/textItem";
import type { ReadingPosition } from "@/store/readingPositions";

import { HEADER_NUMBER, type ScrollAnchor } from "./createScrollTracker";
import { findSnippetStart } from "./search/matches";

// About six lines of a phone's screen.
const CONTEXT_LENGTH = 200;

type AnchorInput = { target?: Passage; terms: string[]; saved?: ReadingPosition };

/** A link to a passage overrides the saved position. A text that was read to its end starts again. */
export function getInitialAnchor({ target, terms, saved }: AnchorInput): ScrollAnchor {
  if (target) {
    // A prose passage can be several screens long, so it opens near the search match.
    const text = target.lines.join(" ");
    const startIndex = Math.max(0, findSnippetStart(text, terms) - CONTEXT_LENGTH);
    return { passageNumber: target.number, fraction: startIndex / text.length };
  }
  if (!saved || saved.isAtEnd) return { passageNumber: HEADER_NUMBER, fraction: 0 };
  return { passageNumber: saved.passageNumber, fraction: saved.fraction };
}
