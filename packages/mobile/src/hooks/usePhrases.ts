import { listPhrases, type Phrase } from "@/lib/phrases/listPhrases";
import { selectPhrase } from "@/lib/phrases/selectPhrase";
import { CUSTOM_PHRASES_DOCUMENT } from "@/store/customPhrases";

import { useDocument } from "./useDocument";
import { useSetting } from "./useSetting";

/** Every phrase that a session's `phraseId` can refer to. */
export function usePhrases(): Phrase[] {
  const { value: customPhrases } = useDocument(CUSTOM_PHRASES_DOCUMENT);
  const traditionId = useSetting("traditionId");
  return listPhrases(traditionId, customPhrases);
}

/** The phrase that the mala counts, or undefined when it counts without one. */
export function useMalaPhrase(): Phrase | undefined {
  return selectPhrase(usePhrases(), useSetting("malaPhraseId"));
}
