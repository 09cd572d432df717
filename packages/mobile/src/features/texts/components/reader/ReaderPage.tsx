import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { Page } from "@/components/ui/page/Page";
import { useLayout } from "@/hooks/useLayout";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { SPACE } from "@/theme/tokens";

import { useReaderText } from "../../hooks/useLibrary";
import { findAdjacentEntries, findPassage, isChant, listContents } from "../../lib/contents";
import { parseTerms } from "../../lib/search/foldText";
import { LoadStatus } from "../LoadStatus";
import { AdjacentTexts } from "./AdjacentTexts";
import { ContentsSidebar } from "./ContentsSidebar";
import { ReaderBody } from "./ReaderBody";
import { ReaderOptions } from "./ReaderOptions";

type ReaderPageProps = {
  catalogue: CatalogueEntry[];
  entry: CatalogueEntry;
  /** NaN when the link names no passage. */
  passageNumber: number;
  query: string;
};

// The text changes in place, so Back leaves the Reader instead of retracing every chapter.
function showText(textId: string): void {
  router.setParams({ textId, verse: undefined, query: undefined });
}

export function ReaderPage({ catalogue, entry, passageNumber, query }: ReaderPageProps) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const text = useReaderText(entry);
  const { collectionId } = entry;
  return (
    <Page
      title={isChant(entry) ? t(`texts.collections.${collectionId}.title`) : entry.reference}
      titleLanguage={isChant(entry) ? undefined : entry.language}
      parentRoute={`/texts/${collectionId}`}
      actions={text.value && <ReaderOptions text={text.value} />}
      width="wide"
      isScrollable={false}
      testID="reader-screen"
    >
      <View style={styles.columns}>
        {isWide && (
          <ContentsSidebar
            entries={listContents(catalogue, collectionId)}
            currentId={entry.id}
            onSelect={showText}
          />
        )}
        <View style={styles.reader}>
          <LoadStatus loadable={text} />
          {text.value && (
            <ReaderBody
              key={`${entry.id}:${passageNumber}`}
              entry={entry}
              text={text.value}
              target={findPassage(text.value.body, passageNumber)}
              terms={parseTerms(query)}
              navigation={
                <AdjacentTexts {...findAdjacentEntries(catalogue, entry)} onSelect={showText} />
              }
            />
          )}
        </View>
      </View>
      <Announcement text={entry.title} />
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: SPACE.xxl },
  reader: { flex: 1 },
});
