import { foldText } from "./foldText";

const LATIN_LETTER_PATTERN = /[a-z]/;
const SNIPPET_LEAD_LENGTH = 40;
const SNIPPET_LENGTH = 150;

type TextSegment = { start: number; text: string; isMatch: boolean };

/** Returns the first index at which `term` starts a word, or -1. */
export function findWordStart(foldedText: string, term: string, fromIndex = 0): number {
  let index = foldedText.indexOf(term, fromIndex);
  while (index > 0 && LATIN_LETTER_PATTERN.test(foldedText.charAt(index - 1))) {
    index = foldedText.indexOf(term, index + 1);
  }
  return index;
}

/** Lists the [start, end) ranges of `term`. Matches inside a word count only if no word starts with it. */
function listTermRanges(foldedText: string, term: string): [number, number][] {
  const hasWordStart = findWordStart(foldedText, term) >= 0;
  const findNext = (fromIndex: number) =>
    hasWordStart ? findWordStart(foldedText, term, fromIndex) : foldedText.indexOf(term, fromIndex);
  const ranges: [number, number][] = [];
  for (let index = findNext(0); index >= 0; index = findNext(index + term.length)) {
    ranges.push([index, index + term.length]);
  }
  return ranges;
}

/** Matches the whole phrase where `text` has it, and otherwise each term. */
function listMatchRanges(text: string, terms: string[]): [number, number][] {
  if (terms.length === 0) return [];
  const foldedText = foldText(text);
  const phrase = terms.join(" ");
  return (foldedText.includes(phrase) ? [phrase] : terms)
    .flatMap((term) => listTermRanges(foldedText, term))
    .sort(([left], [right]) => left - right);
}

export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let start = 0;
  function appendSegment(end: number, isMatch: boolean): void {
    if (end <= start) return;
    segments.push({ start, text: text.slice(start, end), isMatch });
    start = end;
  }
  for (const [matchStart, matchEnd] of listMatchRanges(text, terms)) {
    appendSegment(matchStart, false);
    appendSegment(matchEnd, true);
  }
  appendSegment(text.length, false);
  return segments;
}

/** Returns the index of a word shortly before the first match, or 0. */
export function findSnippetStart(text: string, terms: string[]): number {
  const matchStart = listMatchRanges(text, terms)[0]?.[0] ?? 0;
  return text.length <= SNIPPET_LENGTH
    ? 0
    : text.lastIndexOf(" ", matchStart - SNIPPET_LEAD_LENGTH) + 1;
}

/** Shortens `text` to the words around the first match. */
export function buildSnippet(text: string, terms: string[]): string {
  const start = findSnippetStart(text, terms);
  const end = text.indexOf(" ", start + SNIPPET_LENGTH);
  const snippet = end < 0 ? text.slice(start) : `${text.slice(start, end)} …`;
  return start > 0 ? `… ${snippet}` : snippet;
}
