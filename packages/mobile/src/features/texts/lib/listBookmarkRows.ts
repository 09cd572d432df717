import type { CatalogueEntry } from "@/lib/texts/textItem";
import type { Bookmark } from "@/store/bookmarks";

export type PassageLocation = Pick<Bookmark, "textItemId" | "passageNumber">;

export function isSamePassage(left: PassageLocation, right: PassageLocation): boolean {
  return left.textItemId === right.textItemId && left.passageNumber === right.passageNumber;
}

/**
 * Lists each bookmarked passage once, newest first. A restored backup can hold the same passage
 * under another id, or a text that this version lacks.
 */
export function listBookmarkRows(bookmarks: Bookmark[], catalogue: CatalogueEntry[]) {
  return bookmarks
    .filter((bookmark) => bookmarks.find((other) => isSamePassage(other, bookmark)) === bookmark)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
    .flatMap((bookmark) => {
      const entry = catalogue.find(({ id }) => id === bookmark.textItemId);
      return entry ? { bookmark, entry } : [];
    });
}
