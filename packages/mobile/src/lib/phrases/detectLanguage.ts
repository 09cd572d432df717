// One representative language for each script that needs its own font or line height.
const SCRIPT_PATTERNS = Object.entries({
  bo: /[\u0f00-\u0fff]/,
  my: /[\u1000-\u109f]/,
  km: /[\u1780-\u17ff]/,
  si: /[\u0d80-\u0dff]/,
  lo: /[\u0e80-\u0eff]/,
  th: /[\u0e00-\u0e7f]/,
  hi: /[\u0900-\u097f]/,
});

/** Returns a BCP 47 tag under which `text` renders unclipped, or undefined if any tag will do. */
export function detectLanguage(text: string): string | undefined {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
