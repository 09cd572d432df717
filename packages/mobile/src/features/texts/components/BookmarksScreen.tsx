import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { Page } from "@/components/ui/page/Page";

import { useBookmarks } from "../hooks/useBookmarks";
import { useCatalogue } from "../hooks/useLibrary";
import { listBookmarkRows } from "../lib/listBookmarkRows";
import { BookmarkRow } from "./BookmarkRow";
import { FallbackLabel } from "./FallbackLabel";
import { LoadStatus } from "./LoadStatus";

export function BookmarksScreen() {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const { bookmarks, isLoaded, removeBookmark } = useBookmarks();
  const rows = listBookmarkRows(bookmarks, catalogue.value ?? []);
  return (
    <Page title={t("texts.bookmarks.title")} parentRoute="/texts" testID="bookmarks-screen">
      <LoadStatus loadable={catalogue} />
      <FallbackLabel entries={rows.map(({ entry }) => entry)} />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ bookmark, entry }) => (
            <BookmarkRow
              key={bookmark.id}
              entry={entry}
              passageNumber={bookmark.passageNumber}
              onRemove={() => removeBookmark(bookmark)}
            />
          ))}
        </RowGroup>
      )}
      {isLoaded && catalogue.value && rows.length === 0 && (
        <MessageCard
          glyph="bookmark"
          title={t("texts.bookmarks.emptyTitle")}
          message={t("texts.verse.hint")}
        />
      )}
    </Page>
  );
}
