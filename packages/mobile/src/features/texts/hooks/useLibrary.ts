import { getTradition } from "@pinegate/calendar/traditions";
import { useCallback } from "react";

import { useRuntime, useServices } from "@/hooks/useRuntime";
import { useSetting } from "@/hooks/useSetting";
import { useToday } from "@/hooks/useToday";
import { useLanguage } from "@/i18n/useLanguage";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { loadCatalogue, loadText } from "@/services/text-files/textLibrary";
import { READING_POSITIONS_DOCUMENT } from "@/store/readingPositions";
import { loadDailyExcerpt } from "@/store/verseOfTheDay";

import { sortByFamily } from "../lib/contents";
import { getSearchIndexLoader } from "../store/searchIndex";
import { useLoadedValue } from "./useLoadedValue";

/** The catalogue in the app's language, with the texts of the user's tradition first. */
export function useCatalogue() {
  const { textFiles } = useServices();
  const language = useLanguage();
  const { family } = getTradition(useSetting("traditionId"));
  return useLoadedValue(
    useCallback(
      async () => sortByFamily(await loadCatalogue(textFiles, language), family),
      [textFiles, language, family],
    ),
  );
}

export function useText(entry: CatalogueEntry) {
  const { textFiles } = useServices();
  return useLoadedValue(useCallback(() => loadText(textFiles, entry), [textFiles, entry]));
}

/** Also waits for the reading positions. If they are unreadable, the text opens at its start. */
export function useReaderText(entry: CatalogueEntry) {
  const { services, getDocument } = useRuntime();
  return useLoadedValue(
    useCallback(async () => {
      await getDocument(READING_POSITIONS_DOCUMENT).synchronize();
      return loadText(services.textFiles, entry);
    }, [services, getDocument, entry]),
  );
}

export function useDailyExcerpt() {
  const { textFiles } = useServices();
  const language = useLanguage();
  const sourceId = useSetting("verseSourceId");
  const date = useToday();
  return useLoadedValue(
    useCallback(
      () => loadDailyExcerpt(textFiles, { language, sourceId, date }),
      [textFiles, language, sourceId, date],
    ),
  );
}

export function useSearchIndexLoader() {
  const loadSearchIndex = getSearchIndexLoader(useRuntime());
  const language = useLanguage();
  return useCallback(() => loadSearchIndex(language), [loadSearchIndex, language]);
}
