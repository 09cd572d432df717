import type { Phrase } from "./listPhrases";

/** The `malaPhraseId` setting for counting without a phrase. */
export const NO_PHRASE_ID = "none";

/** An unset, unknown or deleted `malaPhraseId` selects the first phrase of the user's tradition. */
export function selectPhrase(phrases: Phrase[], malaPhraseId: string | null): Phrase | undefined {
  if (malaPhraseId === NO_PHRASE_ID) return undefined;
  return (
    phrases.find(({ id, category }) => id === malaPhraseId && category !== "deleted") ??
    phrases.find(({ category }) => category === "tradition")
  );
}
