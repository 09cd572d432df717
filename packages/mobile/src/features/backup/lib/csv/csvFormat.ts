import type { Phrase } from "@/lib/phrases/listPhrases";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import type { CustomPhrase } from "@/store/customPhrases";

import type { ParseChoices, ParsedFile } from "../parsedFile";
import type { RowReader } from "./rowReader";

export type RowContext = Required<ParseChoices> & { dayEndHour: number; phrases: Phrase[] };

export type CsvFormat = {
  id: ParsedFile["format"];
  /** A header with all of these identifies the format. */
  requiredColumns: string[];
  optionalColumns: string[];
  dateColumn: string;
  /** Holds an ISO 8601 timestamp on the same date, which spreadsheets leave as text. */
  isoColumn?: string;
  isTimeZoneAmbiguous: boolean;
  /** Throws a `RowError` if the row is unusable. */
  readRow: (
    row: RowReader,
    context: RowContext,
  ) => { session: PracticeSession; customPhrase?: CustomPhrase };
};
