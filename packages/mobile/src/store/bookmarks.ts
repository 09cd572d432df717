import * as v from "valibot";

import type { DocumentDefinition } from "./storedDocument";

export const bookmarkSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  textItemId: v.pipe(v.string(), v.nonEmpty()),
  passageNumber: v.pipe(v.number(), v.integer(), v.minValue(1)),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

export const BOOKMARKS_DOCUMENT: DocumentDefinition<Bookmark[]> = {
  keyPrefix: "bookmarks/v1",
  schema: v.array(bookmarkSchema),
  defaultValue: [],
};
