import { type IsoDate, isIsoDate } from "@pinegate/calendar/civilDate";
import * as v from "valibot";

import { createIntegerSchema } from "@/lib/createIntegerSchema";

import type { DocumentDefinition } from "./storedDocument";

export const TARGET_COUNT_RANGE = { min: 1, max: 100_000_000 };
export const OPENING_COUNT_RANGE = { min: 0, max: TARGET_COUNT_RANGE.max };

export const accumulationSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  /** null accumulates bows. */
  phraseId: v.nullable(v.string()),
  targetCount: createIntegerSchema(TARGET_COUNT_RANGE),
  /** The count before `startDate`. Sessions on or after that date add to it. */
  openingCount: createIntegerSchema(OPENING_COUNT_RANGE),
  startDate: v.custom<IsoDate>(isIsoDate),
});

export type Accumulation = v.InferOutput<typeof accumulationSchema>;

export const ACCUMULATIONS_DOCUMENT: DocumentDefinition<Accumulation[]> = {
  keyPrefix: "accumulations/v1",
  schema: v.array(accumulationSchema),
  defaultValue: [],
};
