import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

import { useCatalogue } from "../../hooks/useLibrary";
import { LoadStatus } from "../LoadStatus";
import { MissingTextPage } from "../MissingTextPage";
import { ReaderPage } from "./ReaderPage";

export function ReaderScreen() {
  const { t } = useTranslation();
  const { textId, verse, query = "" } = useLocalSearchParams();
  const catalogue = useCatalogue();
  if (!catalogue.value) {
    return (
      <Page title={t("common.screens.texts")} parentRoute="/texts" testID="reader-screen">
        <LoadStatus loadable={catalogue} />
      </Page>
    );
  }

  const entry = catalogue.value.find(({ id }) => id === textId);
  if (!entry) return <MissingTextPage />;
  return (
    <ReaderPage
      catalogue={catalogue.value}
      entry={entry}
      passageNumber={Number(verse)}
      query={String(query)}
    />
  );
}
