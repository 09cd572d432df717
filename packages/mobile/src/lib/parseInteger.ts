// The code point of zero in each script that has its own decimal digits.
const ZERO_CODE_POINTS = Array.from("٠۰०০௦෦๐໐༠၀០᠐０", (zero) => zero.charCodeAt(0));

// Digits in groups of three, or in the Indian pattern 1,00,000.
const GROUPED_INTEGER_PATTERN = /^\d{1,3}(?:[,.\s'’٬]\d{2,3})*[,.\s'’٬]\d{3}$/;

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses a non-negative integer typed in any script. Returns null for any other text. */
export function parseInteger(text: string): number | null {
  const asciiText = toAsciiDigits(text).trim();
  if (/^\d+$/.test(asciiText)) return Number(asciiText);
  if (GROUPED_INTEGER_PATTERN.test(asciiText)) return Number(asciiText.replace(/\D/g, ""));
  return null;
}

export type IntegerRange = { min: number; max: number };

export function parseIntegerInRange(text: string, { min, max }: IntegerRange): number | null {
  const value = parseInteger(text);
  return value !== null && value >= min && value <= max ? value : null;
}
