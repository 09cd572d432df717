import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";
import { getReaderRoute } from "@/lib/texts/getReaderRoute";

import { useSearchIndexLoader } from "../hooks/useLibrary";
import { findByReference } from "../lib/search/findByReference";
import { CollectionList } from "./CollectionList";
import { ReadingShortcuts } from "./ReadingShortcuts";
import { SearchInput } from "./search/SearchInput";
import { SearchResults } from "./search/SearchResults";
import { VerseOfTheDayCard } from "./VerseOfTheDayCard";

export function TextsScreen() {
  const { t } = useTranslation();
  const loadSearchIndex = useSearchIndexLoader();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query.trim());

  // SearchResults reports a failure to load.
  const preloadIndex = () => loadSearchIndex().catch(() => []);

  async function openReference(): Promise<void> {
    const record = findByReference(await preloadIndex(), query);
    if (record) router.navigate(getReaderRoute(record.entry.id, record.passage?.number));
  }

  return (
    <Page title={t("common.screens.texts")} testID="texts-screen">
      <SearchInput
        value={query}
        onChange={setQuery}
        onFocus={() => void preloadIndex()}
        onSubmit={() => void openReference()}
      />
      {deferredQuery ? (
        <SearchResults query={deferredQuery} />
      ) : (
        <>
          <VerseOfTheDayCard />
          <ReadingShortcuts />
          <CollectionList />
        </>
      )}
    </Page>
  );
}
