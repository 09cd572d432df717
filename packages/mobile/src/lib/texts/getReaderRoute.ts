export type ReaderRoute = `/texts/read/${string}`;

/** Without `passageNumber`, the Reader opens at the saved reading position. */
export function getReaderRoute(textId: string, passageNumber?: number): ReaderRoute {
  return `/texts/read/${textId}${passageNumber === undefined ? "" : `?verse=${passageNumber}`}`;
}
