import { useTranslation } from "react-i18next";

import { usePhrases } from "@/hooks/usePhrases";

import type { PhraseContent } from "./PhraseText";

/** Names `phraseId`. An imported id can be unknown, and then gets a generic name. */
export function usePhraseContent(phraseId: string | null, nullLabel: string): PhraseContent {
  const { t } = useTranslation();
  const phrases = usePhrases();
  if (phraseId === null) return { text: nullLabel };
  return phrases.find(({ id }) => id === phraseId) ?? { text: t("mala.phrase") };
}
