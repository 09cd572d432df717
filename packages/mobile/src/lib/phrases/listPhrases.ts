import { getNativeLanguageTag, type TraditionId } from "@pinegate/calendar";

import { BUNDLED_PHRASE_IDS, BUNDLED_PHRASES, type BundledPhraseId } from "./bundledPhrases";
import { detectLanguage } from "./detectLanguage";

export type Phrase = {
  id: string;
  category: "tradition" | "custom" | "other" | "deleted";
  text: string;
  /** The BCP 47 tag of `text`. undefined is the app's language. */
  language: string | undefined;
  romanisation: string | null;
  meaningKey: `mala.meanings.${BundledPhraseId}` | null;
};

type StoredPhrase = { id: string; text: string; isDeleted: boolean };

function resolveBundledPhrase(id: BundledPhraseId, language: string): Phrase {
  const forms = BUNDLED_PHRASES[id];
  const traditionForm = forms.find((form) => form.language === language);
  const category = traditionForm ? "tradition" : "other";
  return { id, category, ...(traditionForm ?? forms[0]!), meaningKey: `mala.meanings.${id}` };
}

function resolveCustomPhrase({ id, text, isDeleted }: StoredPhrase): Phrase {
  const category = isDeleted ? "deleted" : "custom";
  return {
    id,
    category,
    text,
    language: detectLanguage(text),
    romanisation: null,
    meaningKey: null,
  };
}

/** Lists every phrase that a `phraseId` can refer to, as `traditionId` writes it. */
export function listPhrases(traditionId: TraditionId, customPhrases: StoredPhrase[]): Phrase[] {
  const language = getNativeLanguageTag(traditionId);
  return [
    ...customPhrases.map(resolveCustomPhrase),
    ...BUNDLED_PHRASE_IDS.map((id) => resolveBundledPhrase(id, language)),
  ];
}
