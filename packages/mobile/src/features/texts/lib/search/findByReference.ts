import { toAsciiDigits } from "@/lib/parseInteger";
import type { CatalogueEntry } from "@/lib/texts/textItem";

import { findPassage } from "../contents";
import type { SearchRecord } from "./buildSearchRecords";
import { parseTerms } from "./foldText";

type Reference = { book: string; numbers: number[] };

// A book, its numbers and an optional end of range, as in `mn118`, `sn 56.11:4` or `dhp 58-59`.
const REFERENCE_PATTERN = /^([a-z]*)[ .]*(\d+(?:[ .:,]+\d+)*)(?:-\d*|[.:,])?$/;
const DHAMMAPADA_ALIASES = ["dhammapada", "verse", ""];

function parseReference(text: string): Reference | null {
  const [, book = "", numbers] =
    REFERENCE_PATTERN.exec(toAsciiDigits(parseTerms(text).join(" "))) ?? [];
  if (!numbers) return null;
  return {
    book: DHAMMAPADA_ALIASES.includes(book) ? "dhp" : book,
    numbers: numbers.split(/\D+/).map(Number),
  };
}

/** Returns the numbers of `query` that follow the entry's own, or null if it cites another text. */
function getPassageNumbers(entry: CatalogueEntry, query: Reference): number[] | null {
  const reference = parseReference(entry.reference);
  if (reference?.book !== query.book) return null;
  // The Dhammapada is cited by verse alone, without its chapter.
  const prefix = entry.collectionId === "dhammapada" ? [] : reference.numbers;
  const hasPrefix = prefix.every((number, index) => number === query.numbers[index]);
  return hasPrefix ? query.numbers.slice(prefix.length) : null;
}

export function findByReference(index: SearchRecord[], query: string): SearchRecord | undefined {
  const reference = parseReference(query);
  if (!reference) return undefined;

  for (const titleRecord of index.filter(({ passage }) => !passage)) {
    const numbers = getPassageNumbers(titleRecord.entry, reference);
    if (!numbers) continue;
    if (numbers[0] === undefined) return titleRecord;

    const records = index.filter(({ entry }) => entry === titleRecord.entry);
    const passage = findPassage(
      records.flatMap((record) => record.passage ?? []),
      numbers[0],
    );
    if (passage) return records.find((record) => record.passage === passage);
  }
  return undefined;
}
