import type { CatalogueEntry } from "./textItem";

const VERSE_RANGE_PATTERN = /\d+–\d+$/;

/** Cites passages as `Dhp 58–59`, `MN 118:15` or `The Heart Sutra 3`. */
export function formatReference(
  entry: CatalogueEntry,
  firstNumber: number,
  lastNumber = firstNumber,
): string {
  const numbers = firstNumber === lastNumber ? `${firstNumber}` : `${firstNumber}–${lastNumber}`;
  if (entry.collectionId === "dhammapada") {
    return entry.reference.replace(VERSE_RANGE_PATTERN, numbers);
  }
  if (entry.collectionId === "suttas") return `${entry.reference}:${numbers}`;
  return entry.firstNumber === entry.lastNumber ? entry.title : `${entry.title} ${numbers}`;
}
