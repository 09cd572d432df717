import type { Phrase } from "@/lib/phrases/listPhrases";

import type { Preferences, Records } from "./records";

/** Equal to the size limit of the database on Android. */
export const MAX_FILE_BYTES = 64 * 1024 * 1024;

export type DateOrder = "monthFirst" | "dayFirst";
export type FileTimeZone = "utc" | "local";

/** Resolves what a CSV file can leave ambiguous. */
export type ParseChoices = { dateOrder?: DateOrder; timeZone?: FileTimeZone };

export type ParseOptions = { choices: ParseChoices; dayEndHour: number; phrases: Phrase[] };

export type SkipReason =
  | { kind: "duplicate" | "extraCells" }
  | { kind: "missingValue"; column: string }
  | { kind: "invalidValue"; column: string; value: string };

/** `position` counts from 1: lines in a CSV file, and records of one kind in a backup. */
export type SkippedEntry = { position: number; reason: SkipReason };

export type ParsedFile = {
  format: "backup" | "pinegateCsv" | "insightTimer" | "meditationAssistant";
  records: Records;
  preferences: Preferences | null;
  skippedEntries: SkippedEntry[];
  /** Has the applied value of each option that this file leaves ambiguous, and no others. */
  choices: ParseChoices;
  warning: "incomplete" | "invalidEncoding" | null;
};
