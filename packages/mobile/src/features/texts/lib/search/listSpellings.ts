import { TEXT_SPELLINGS, TRANSLATED_TERMS } from "../../data/searchSynonyms";
import { parseTerms } from "./foldText";

function replaceTerms(query: string, replacements: Map<string, string>): string {
  const terms = parseTerms(query);
  if (!terms.some((term) => replacements.has(term))) return query;
  return terms.map((term) => replacements.get(term) ?? term).join(" ");
}

/** Returns `query`, then its translation and its spelling in the texts, where those differ. */
export function listSpellings(query: string): string[] {
  const respelledQuery = replaceTerms(query, TEXT_SPELLINGS);
  return [...new Set([query, replaceTerms(respelledQuery, TRANSLATED_TERMS), respelledQuery])];
}
