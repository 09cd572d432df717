type ReaderRoute = `/texts/read/${string}`;

/**
 * Without `passageNumber`, the Reader opens at the saved reading position. It highlights the
 * matches of `query` in the passage.
 */
export function getReaderRoute(
  textId: string,
  passageNumber?: number,
  query?: string,
): ReaderRoute {
  if (passageNumber === undefined) return `/texts/read/${textId}`;
  const parameters = new URLSearchParams({ verse: String(passageNumber), ...(query && { query }) });
  return `/texts/read/${textId}?${parameters}`;
}
