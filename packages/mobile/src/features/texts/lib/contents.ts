import type { TraditionFamily } from "@pinegate/calendar/traditions";

import type { CatalogueEntry, Passage } from "@/lib/texts/textItem";
import type { ReadingPosition } from "@/store/readingPositions";

/** Moves the texts that `family` chants to the front, and keeps the order otherwise. */
export function sortByFamily(catalogue: CatalogueEntry[], family: TraditionFamily) {
  const isInFamily = (entry: CatalogueEntry) => entry.families?.includes(family);
  return [...catalogue.filter(isInFamily), ...catalogue.filter((entry) => !isInFamily(entry))];
}

export function listContents(catalogue: CatalogueEntry[], collectionId: string) {
  return catalogue.filter((entry) => entry.collectionId === collectionId);
}

export function findAdjacentEntries(catalogue: CatalogueEntry[], entry: CatalogueEntry) {
  const contents = listContents(catalogue, entry.collectionId);
  const index = contents.findIndex(({ id }) => id === entry.id);
  return { previous: contents[index - 1], next: contents[index + 1] };
}

/** Where an edition joins several paragraphs, the first number stands for all of them. */
export function findPassage(body: Passage[], passageNumber: number): Passage | undefined {
  return body.find(
    ({ number }, index) =>
      number <= passageNumber && passageNumber < (body[index + 1]?.number ?? number + 1),
  );
}

export function isChant(entry: CatalogueEntry): boolean {
  return entry.families !== undefined;
}

/** Returns the text that was read last, or the next one if it was finished. Chants do not count. */
export function findEntryToContinue(catalogue: CatalogueEntry[], positions: ReadingPosition[]) {
  for (const { textItemId, isAtEnd } of positions) {
    const entry = catalogue.find(({ id }) => id === textItemId);
    if (!entry || isChant(entry)) continue;
    return isAtEnd ? findAdjacentEntries(catalogue, entry).next : entry;
  }
  return undefined;
}
