import * as v from "valibot";

export const COLLECTION_IDS = ["dhammapada", "suttas", "chanting", "mahayana"] as const;
const FAMILIES = ["theravada", "east-asian", "tibetan"] as const;

const nonEmptyString = v.pipe(v.string(), v.nonEmpty());
const positiveInteger = v.pipe(v.number(), v.integer(), v.minValue(1));
const linesSchema = v.pipe(v.array(nonEmptyString), v.nonEmpty());

const passageSchema = v.pipe(
  v.strictObject({
    number: positiveInteger,
    kind: v.picklist(["verse", "prose"]),
    /** An explanation that is shown before the passage. */
    note: v.optional(nonEmptyString),
    /** True when the sentence or its note continues in the next passage. */
    continuesInNext: v.optional(v.boolean()),
    /** In prose, each line is a paragraph. */
    lines: linesSchema,
    /** The traditional words by BCP 47 tag. */
    original: v.optional(v.record(v.string(), linesSchema)),
  }),
  v.check(
    ({ lines, original = {} }) =>
      Object.values(original).every(({ length }) => length === lines.length),
    "Each array in `original` must have the same length as `lines`",
  ),
);

/** The format of `assets/texts/<language>/<collectionId>/<id>.json`. */
export const textItemSchema = v.strictObject({
  id: nonEmptyString,
  collectionId: v.picklist(COLLECTION_IDS),
  order: positiveInteger,
  title: nonEmptyString,
  /** Always in Latin letters. */
  originalTitle: nonEmptyString,
  reference: nonEmptyString,
  introduction: v.optional(nonEmptyString),
  translationNote: nonEmptyString,
  /** The families of traditions that chant the text. */
  families: v.optional(v.array(v.picklist(FAMILIES))),
  body: v.pipe(
    v.array(passageSchema),
    v.nonEmpty(),
    v.checkItems(
      ({ number }, index, body) => number > (body[index - 1]?.number ?? 0),
      "Each passage's `number` must be greater than the previous one",
    ),
  ),
});

export type CollectionId = (typeof COLLECTION_IDS)[number];
export type Passage = v.InferOutput<typeof passageSchema>;
export type TextItem = v.InferOutput<typeof textItemSchema>;

/** One row of a language's `catalogue.json`, which describes a text without loading its body. */
export type CatalogueEntry = Omit<TextItem, "introduction" | "translationNote" | "body"> & {
  language: string;
  firstNumber: number;
  lastNumber: number;
  excerptCount: number;
};
