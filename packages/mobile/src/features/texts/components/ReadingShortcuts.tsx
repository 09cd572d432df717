import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useDocument } from "@/hooks/useDocument";
import { getReaderRoute } from "@/lib/texts/getReaderRoute";
import { READING_POSITIONS_DOCUMENT } from "@/store/readingPositions";

import { useCatalogue } from "../hooks/useLibrary";
import { findEntryToContinue } from "../lib/contents";

export function ReadingShortcuts() {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const { value: positions } = useDocument(READING_POSITIONS_DOCUMENT);
  const entry = findEntryToContinue(catalogue.value ?? [], positions);
  return (
    <RowGroup>
      {entry && (
        <ListRow
          glyph="book-open-text"
          title={t("texts.continueReading")}
          detail={`${entry.title} · ${entry.reference}`}
          detailLanguage={entry.language}
          onPress={() => router.navigate(getReaderRoute(entry.id))}
          testID="texts-continue"
        />
      )}
      <ListRow
        glyph="bookmark"
        title={t("texts.bookmarks.title")}
        onPress={() => router.navigate("/texts/bookmarks")}
        testID="texts-bookmarks"
      />
    </RowGroup>
  );
}
