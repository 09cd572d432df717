import { parseTerms } from "./foldText";

const PALI_BY_SANSKRIT = new Map([
  ["arhat", "arahant"],
  ["dharma", "dhamma"],
  ["karma", "kamma"],
  ["nirvana", "nibbana"],
  ["sutra", "sutta"],
]);

/** Returns `query`, followed by its Pali spelling if it contains a common Sanskrit term. */
export function listSpellings(query: string): string[] {
  const terms = parseTerms(query);
  if (!terms.some((term) => PALI_BY_SANSKRIT.has(term))) return [query];
  return [query, terms.map((term) => PALI_BY_SANSKRIT.get(term) ?? term).join(" ")];
}
