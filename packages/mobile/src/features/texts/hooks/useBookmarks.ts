import { useTranslation } from "react-i18next";

import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useRuntime";
import { type Bookmark, BOOKMARKS_DOCUMENT } from "@/store/bookmarks";
import { showSnack } from "@/store/snackStore";

import { isSamePassage, type PassageLocation } from "../lib/listBookmarkRows";

function omitPassage(bookmarks: Bookmark[], location: PassageLocation): Bookmark[] {
  return bookmarks.filter((bookmark) => !isSamePassage(bookmark, location));
}

/** The app's storage notice reports a failed save, and the change stays pending for its retry. */
export function useBookmarks() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { value: bookmarks, isLoaded, update } = useDocument(BOOKMARKS_DOCUMENT);

  function saveBookmark(bookmark: Bookmark): void {
    void update((current) => [...omitPassage(current, bookmark), bookmark]);
  }

  function addBookmark(location: PassageLocation): void {
    saveBookmark({ id: createId(), ...location, createdAt: new Date().toISOString() });
    showSnack({ text: t("texts.bookmarks.marked") });
  }

  function removeBookmark(bookmark: Bookmark): void {
    void update((current) => omitPassage(current, bookmark));
    showSnack({
      text: t("texts.bookmarks.removed"),
      action: { label: t("common.undo"), onPress: () => saveBookmark(bookmark) },
    });
  }

  function findBookmark(location: PassageLocation): Bookmark | undefined {
    return bookmarks.find((bookmark) => isSamePassage(bookmark, location));
  }

  return { bookmarks, isLoaded, addBookmark, removeBookmark, findBookmark };
}
