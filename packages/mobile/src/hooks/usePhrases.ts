import { listPhrases, type Phrase } from "@/lib/phrases/listPhrases";
import { CUSTOM_PHRASES_DOCUMENT } from "@/store/customPhrases";

import { useDocument } from "./useDocument";
import { useSetting } from "./useSetting";

/** Every phrase that a session's `phraseId` can refer to. */
export function usePhrases(): Phrase[] {
  const { value: customPhrases } = useDocument(CUSTOM_PHRASES_DOCUMENT);
  const traditionId = useSetting("traditionId");
  return listPhrases(traditionId, customPhrases);
}
