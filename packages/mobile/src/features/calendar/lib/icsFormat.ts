const MAX_LINE_OCTETS = 75;
const LINE_BREAK = "\r\n";

/** Escapes a TEXT value (RFC 5545, section 3.3.11). */
export function escapeIcsText(text: string): string {
  return text.replace(/[\\;,]/g, "\\$&").replace(/\r?\n/g, "\\n");
}

/** Converts an ISO 8601 date or instant to the basic format, without fractional seconds. */
export function formatIcsDate(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, "");
}

function countUtf8Octets(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds between code points, so that no UTF-8 sequence is split (RFC 5545, section 3.1). */
function foldLine(line: string): string {
  let folded = "";
  let lineOctetCount = 0;
  for (const character of line) {
    const octetCount = countUtf8Octets(character);
    if (lineOctetCount + octetCount > MAX_LINE_OCTETS) {
      folded += `${LINE_BREAK} `;
      lineOctetCount = 1;
    }
    folded += character;
    lineOctetCount += octetCount;
  }
  return folded;
}

export function joinIcsLines(lines: string[]): string {
  return lines.map((line) => foldLine(line) + LINE_BREAK).join("");
}
