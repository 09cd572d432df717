import { memoizeAsync } from "@/lib/memoizeAsync";
import type { TextFiles } from "@/services/text-files/textFiles";
import { loadCatalogue, loadText } from "@/services/text-files/textLibrary";
import { defineRuntimeSingleton } from "@/store/appRuntime";

import { buildSearchRecords, type SearchRecord } from "../lib/search/buildSearchRecords";

export async function buildSearchIndex(
  files: TextFiles,
  language: string,
): Promise<SearchRecord[]> {
  const catalogue = await loadCatalogue(files, language);
  const records = await Promise.all(
    catalogue.map(async (entry) => buildSearchRecords(entry, await loadText(files, entry))),
  );
  return records.flat();
}

/** Returns a loader that builds each language's index once, and again after a failure. */
export const getSearchIndexLoader = defineRuntimeSingleton(({ services }) =>
  memoizeAsync((language: string) => buildSearchIndex(services.textFiles, language)),
);
