import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";
import { getReaderRoute } from "@/lib/texts/getReaderRoute";
import { COLLECTION_IDS } from "@/lib/texts/textItem";

import { useCatalogue } from "../hooks/useLibrary";
import { listContents } from "../lib/contents";
import { ContentsList } from "./ContentsList";
import { FallbackLabel } from "./FallbackLabel";
import { LoadStatus } from "./LoadStatus";
import { MissingTextPage } from "./MissingTextPage";

export function ContentsScreen() {
  const { t } = useTranslation();
  const { collectionId: requestedId } = useLocalSearchParams<{ collectionId: string }>();
  const catalogue = useCatalogue();
  const collectionId = COLLECTION_IDS.find((id) => id === requestedId);
  if (!collectionId) return <MissingTextPage />;

  const entries = listContents(catalogue.value ?? [], collectionId);
  return (
    <Page
      title={t(`texts.collections.${collectionId}.title`)}
      parentRoute="/texts"
      testID="contents-screen"
    >
      <LoadStatus loadable={catalogue} />
      <FallbackLabel entries={entries} />
      {catalogue.value && (
        <ContentsList entries={entries} onSelect={(id) => router.navigate(getReaderRoute(id))} />
      )}
    </Page>
  );
}
