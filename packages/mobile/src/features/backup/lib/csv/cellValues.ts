import { parseIntegerInRange, toAsciiDigits } from "@/lib/parseInteger";

/** Zero-width and text direction characters. */
const INVISIBLE_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const FULLWIDTH_PATTERN = /[\uff01-\uff5e]+/g;
/** The first group matches only before noon. */
const DAY_PERIOD_PATTERN = / ?(?:(a\.? ?m\.?|上午|午前|오전|ص)|p\.? ?m\.?|下午|午後|오후|م) ?/;
const CLOCK_PATTERN = /^(\d{1,4})([:.])(\d{1,2})(?:\2(\d{1,2})(?:[.,](\d+))?)?$/;
const AMOUNT_RANGE = { min: 0, max: 1_000_000_000 };

type ClockValue = { hours: number; minutes: number; seconds: number | null };

/** The other parsers of this directory expect text in this form. */
export function normalizeCell(text: string): string {
  return toAsciiDigits(text)
    .replace(FULLWIDTH_PATTERN, (run) => run.normalize("NFKC"))
    .replace(INVISIBLE_PATTERN, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** Leaves `1.08e+03` unchanged, because rounding may have dropped its last digit. */
function expandExponent(text: string): string {
  const [, firstDigit, decimals = "", exponent] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/.exec(text) ?? [];
  const isExact = decimals.length >= Number(exponent);
  return isExact ? String(Number(`${firstDigit}.${decimals}e${exponent}`)) : text;
}

/** Also accepts the `108.00` and `1.08e+02` of a spreadsheet's number formats. */
export function parseAmount(text: string): number | null {
  return parseIntegerInRange(expandExponent(text).replace(/[.,]00?$/, ""), AMOUNT_RANGE);
}

/** Parses `H:M` or `H:M:S`, on a 24-hour or a 12-hour clock. */
export function parseClockValue(text: string): ClockValue | null {
  const dayPeriod = DAY_PERIOD_PATTERN.exec(text);
  const match = CLOCK_PATTERN.exec(dayPeriod ? text.replace(dayPeriod[0], "") : text);
  if (!match) return null;
  const hours = Number(match[1]);
  const minutes = Number(match[3]);
  const seconds = match[4] === undefined ? null : Number(`${match[4]}.${match[5] ?? 0}`);
  if (!dayPeriod) return { hours, minutes, seconds };
  return hours > 12 ? null : { hours: (hours % 12) + (dayPeriod[1] ? 0 : 12), minutes, seconds };
}

export function getTotalSeconds({ hours, minutes, seconds }: ClockValue): number {
  return hours * 3600 + minutes * 60 + (seconds ?? 0);
}

/** A spreadsheet reads `0:20:0` as a time of day, and may save it as `12:20:00 AM`. */
export function parseDurationSec(text: string, format: "H:M" | "H:M:S"): number | null {
  const value = parseClockValue(text);
  if (!value) return null;
  // In place of H:M:S, `20:00` may be H:M or M:S. `1.5` may be a decimal number.
  const isAmbiguous = value.seconds === null && (format === "H:M:S" || !text.includes(":"));
  return isAmbiguous ? null : Math.round(getTotalSeconds(value));
}
