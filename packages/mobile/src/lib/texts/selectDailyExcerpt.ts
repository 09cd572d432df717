import { type IsoDate, toDayNumber } from "@pinegate/calendar/civilDate";

import type { CatalogueEntry } from "./textItem";

export const DEFAULT_VERSE_SOURCE_ID = "dhammapada";

// A stride of this share of the cycle puts consecutive days in distant chapters.
const STRIDE_RATIO = 0.382;

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

/** A stride that is coprime with `count` visits every index once in any `count` consecutive days. */
function getCoprimeStride(count: number): number {
  let stride = Math.ceil(count * STRIDE_RATIO);
  while (getGreatestCommonDivisor(stride, count) !== 1) stride += 1;
  return stride;
}

function listSourceEntries(catalogue: CatalogueEntry[], sourceId: string): CatalogueEntry[] {
  return catalogue.filter(({ id, collectionId }) => id === sourceId || collectionId === sourceId);
}

/** `sourceId` is the id of a text or a collection. An unknown id selects the default source. */
export function selectDailyExcerpt(catalogue: CatalogueEntry[], sourceId: string, date: IsoDate) {
  const requested = listSourceEntries(catalogue, sourceId);
  const entries =
    requested.length > 0 ? requested : listSourceEntries(catalogue, DEFAULT_VERSE_SOURCE_ID);
  const totalCount = entries.reduce((sum, { excerptCount }) => sum + excerptCount, 0);

  let excerptIndex = (Math.abs(toDayNumber(date)) * getCoprimeStride(totalCount)) % totalCount;
  for (const entry of entries) {
    if (excerptIndex < entry.excerptCount) return { entry, excerptIndex };
    excerptIndex -= entry.excerptCount;
  }
  throw new Error(`The catalogue has no excerpts for sourceId "${sourceId}"`);
}
