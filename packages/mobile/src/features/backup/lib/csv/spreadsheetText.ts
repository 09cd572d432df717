/**
 * Matches text that a spreadsheet would run as a formula, or convert to a number or a date.
 * It allows leading apostrophes, so that escaping is reversible.
 */
const UNSAFE_TEXT_PATTERN = /^['\s]*(?:[=+\-@＝＋－＠]|\d[\d\s.,:/%e+-]*$)/i;

export function escapeText(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}
