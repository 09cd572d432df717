import type { CatalogueEntry, Passage, TextItem } from "@/lib/texts/textItem";
import { PALI_SCRIPTS } from "@/store/settings";

import { PALI_SCRIPT_LANGUAGES, transliteratePali } from "../pali/transliteratePali";
import { foldText } from "./foldText";

export type SearchField = { language: string; text: string; foldedText: string };

export type SearchRecord = {
  entry: CatalogueEntry;
  /** Absent from the record of a text's titles and introduction. */
  passage?: Passage;
  fields: [SearchField, ...SearchField[]];
};

function createField(language: string, source: string): SearchField {
  const text = source.normalize("NFC");
  return { language, text, foldedText: foldText(text) };
}

function listOriginalFields({ original = {} }: Passage): SearchField[] {
  return Object.entries(original).flatMap(([tag, lines]) => {
    const text = lines.join(" ");
    if (tag !== "pi") return createField(tag, text);
    return PALI_SCRIPTS.map((script) =>
      createField(PALI_SCRIPT_LANGUAGES[script], transliteratePali(text, script)),
    );
  });
}

export function buildSearchRecords(entry: CatalogueEntry, text: TextItem): SearchRecord[] {
  const { language, title, originalTitle, reference, collectionId } = entry;
  const citation = collectionId === "dhammapada" ? `Dhammapada · ${reference}` : reference;
  const titleRecord: SearchRecord = {
    entry,
    fields: [
      createField(language, `${title} · ${originalTitle}`),
      createField(language, text.introduction ?? ""),
      createField(language, `${title} · ${citation}`),
    ],
  };
  const passageRecords = text.body.map((passage): SearchRecord => ({
    entry,
    passage,
    fields: [createField(language, passage.lines.join(" ")), ...listOriginalFields(passage)],
  }));
  return [titleRecord, ...passageRecords];
}
