// Accented Latin letters and full-width ASCII. In Thai or Tibetan a mark is a vowel, so it stays.
const LATIN_VARIANT_PATTERN = /[\u00C0-\u024F\u1E00-\u1EFF\uFF01-\uFF5E]/g;
const TRAILING_PUNCTUATION_PATTERN = /([^.,;:!?])[.,;:!?]+$/;
const ENCLOSING_QUOTES_PATTERN = /^"(.+)"$/;

/** Removes case and Latin diacritics from NFC text. Every character keeps its index. */
export function foldText(text: string): string {
  return text
    .replace(LATIN_VARIANT_PATTERN, (character) => character.normalize("NFKD").charAt(0))
    .toLowerCase()
    .replace(/đ/g, "d")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, "-");
}

export function parseTerms(query: string): string[] {
  const folded = foldText(query.normalize("NFC")).trim();
  return folded
    .replace(ENCLOSING_QUOTES_PATTERN, "$1")
    .split(/[\s\u200B]+/)
    .filter(Boolean)
    .map((term) => term.replace(TRAILING_PUNCTUATION_PATTERN, "$1"));
}
