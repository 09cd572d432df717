/** Keeps an abbreviated era with its year, and ends the first line of a Burmese date at its comma. */
export function setLineBreaks(nativeDate: string): string {
  return nativeDate.replace(". ", ".\u00a0").replace("၊ ", "၊\n");
}
