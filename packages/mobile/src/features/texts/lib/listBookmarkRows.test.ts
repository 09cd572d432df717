import { expect, test } from "vitest";

import { loadCatalogue } from "@/services/text-files/textLibrary";
import type { Bookmark } from "@/store/bookmarks";

import { createFakeTextFiles } from "../../../../test/fakes/fakeTextFiles";
import { listBookmarkRows } from "./listBookmarkRows";

const catalogue = await loadCatalogue(createFakeTextFiles(), "en");
const first = {
  id: "first",
  textItemId: "mn10",
  passageNumber: 2,
  createdAt: "2027-01-01T00:00:00Z",
};

function listIds(secondChanges: Partial<Bookmark>): string[] {
  const rows = listBookmarkRows([first, { ...first, id: "second", ...secondChanges }], catalogue);
  return rows.map(({ bookmark }) => bookmark.id);
}

test("the newest bookmark is first", () => {
  expect(listIds({ passageNumber: 3, createdAt: "2027-01-02T00:00:00Z" })).toEqual([
    "second",
    "first",
  ]);
});

test("a passage that is bookmarked twice is listed once", () => {
  expect(listIds({})).toEqual(["first"]);
});

test("a bookmark in an unknown text is not listed", () => {
  expect(listIds({ textItemId: "unknown" })).toEqual(["first"]);
});
