import * as v from "valibot";

import type { DocumentDefinition } from "./storedDocument";

export const MAX_PHRASE_LENGTH = 200;

export const phraseTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.maxLength(MAX_PHRASE_LENGTH),
);

export const customPhraseSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  text: phraseTextSchema,
  /** A deleted phrase stays stored, because sessions and accumulations refer to its id. */
  isDeleted: v.optional(v.boolean(), false),
});

export type CustomPhrase = v.InferOutput<typeof customPhraseSchema>;

export const CUSTOM_PHRASES_DOCUMENT: DocumentDefinition<CustomPhrase[]> = {
  keyPrefix: "custom-phrases/v1",
  schema: v.array(customPhraseSchema),
  defaultValue: [],
};

export function setPhraseDeleted(
  phrases: CustomPhrase[],
  phraseId: string,
  isDeleted: boolean,
): CustomPhrase[] {
  return phrases.map((phrase) => (phrase.id === phraseId ? { ...phrase, isDeleted } : phrase));
}
