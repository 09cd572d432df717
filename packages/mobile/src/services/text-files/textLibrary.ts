import { type CatalogueEntry, COLLECTION_IDS, type TextItem } from "@/lib/texts/textItem";

import type { TextFiles } from "./textFiles";

const FALLBACK_LANGUAGE = "en";

function getCataloguePath(language: string): string {
  return `${language}/catalogue.json`;
}

function getTextPath({ language, collectionId, id }: CatalogueEntry): string {
  return `${language}/${collectionId}/${id}.json`;
}

function compareEntries(left: CatalogueEntry, right: CatalogueEntry): number {
  const collectionOrder =
    COLLECTION_IDS.indexOf(left.collectionId) - COLLECTION_IDS.indexOf(right.collectionId);
  return collectionOrder || left.order - right.order;
}

/** Lists every text in reading order: in `language` where it is translated, otherwise in English. */
export async function loadCatalogue(files: TextFiles, language: string): Promise<CatalogueEntry[]> {
  const paths = [...new Set([FALLBACK_LANGUAGE, language])].map(getCataloguePath);
  const catalogues = await Promise.all(paths.filter(files.hasFile).map(files.loadJson));
  const entries = catalogues.flat() as CatalogueEntry[];
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return [...entriesById.values()].sort(compareEntries);
}

/** `npm run texts` has validated the file, so it is not validated again on the device. */
export async function loadText(files: TextFiles, entry: CatalogueEntry): Promise<TextItem> {
  return (await files.loadJson(getTextPath(entry))) as TextItem;
}
