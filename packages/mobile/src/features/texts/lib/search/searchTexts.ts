import { uniqueBy } from "@/lib/uniqueBy";

import type { SearchField, SearchRecord } from "./buildSearchRecords";
import { findByReference } from "./findByReference";
import { parseTerms } from "./foldText";
import { listSpellings } from "./listSpellings";
import { findWordStart } from "./matches";

/** `query` is the spelling that matched. */
type SearchHit = { record: SearchRecord; field: SearchField; rank: number; query: string };

const RANKS = { reference: 0, title: 1, phrase: 2, wordStarts: 3, substrings: 4 };

function getRank(record: SearchRecord, field: SearchField, terms: string[]): number {
  const startsWord = (term: string) => findWordStart(field.foldedText, term) >= 0;
  const isTitle = !record.passage && field === record.fields[0];
  const hasEveryWord = terms.every(startsWord);
  // Pali titles are compounds, so "metta sutta" names "Mettasutta".
  if (isTitle && (hasEveryWord || startsWord(terms.join("")))) return RANKS.title;
  if (!hasEveryWord) return RANKS.substrings;
  return startsWord(terms.join(" ")) ? RANKS.phrase : RANKS.wordStarts;
}

function findHits(index: SearchRecord[], query: string): SearchHit[] {
  const terms = parseTerms(query);
  if (terms.length === 0) return [];

  const cited = findByReference(index, query);
  const hits = cited
    ? [{ record: cited, field: cited.fields[0], rank: RANKS.reference, query }]
    : [];
  for (const record of index) {
    const field = record.fields.find(({ foldedText }) =>
      terms.every((term) => foldedText.includes(term)),
    );
    if (field && record !== cited)
      hits.push({ record, field, rank: getRank(record, field, terms), query });
  }
  return hits;
}

/** Finds the records that contain every word of `query`, with the best matches first. */
export function searchTexts(index: SearchRecord[], query: string): SearchHit[] {
  const hits = listSpellings(query).flatMap((spelling) => findHits(index, spelling));
  hits.sort((left, right) => left.rank - right.rank);
  return uniqueBy(hits, ({ record }) => record);
}
