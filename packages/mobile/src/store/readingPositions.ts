import * as v from "valibot";

import type { DocumentDefinition } from "./storedDocument";

const readingPositionSchema = v.object({
  textItemId: v.string(),
  /** 0 is the title. */
  passageNumber: v.number(),
  /** The share of the passage's height that is above the viewport, from 0 to 1. */
  fraction: v.number(),
  isAtEnd: v.boolean(),
});

export type ReadingPosition = v.InferOutput<typeof readingPositionSchema>;

/** One position for each text, with the most recently read first. */
export const READING_POSITIONS_DOCUMENT: DocumentDefinition<ReadingPosition[]> = {
  keyPrefix: "readingPositions/v1",
  schema: v.array(readingPositionSchema),
  defaultValue: [],
};
