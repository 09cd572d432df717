import Papa from "papaparse";

import type { Phrase } from "@/lib/phrases/listPhrases";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import type { ProgressListener } from "@/lib/progress";

import { forEachBatch } from "../forEachBatch";
import { PINEGATE_FORMAT } from "./pinegateFormat";
import { escapeText } from "./spreadsheetText";
import { formatLocalTimestamp } from "./timestamp";

const COLUMNS = [...PINEGATE_FORMAT.requiredColumns, ...PINEGATE_FORMAT.optionalColumns];
const NEWLINE = "\r\n";

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  columns: COLUMNS,
  header: false,
  newline: NEWLINE,
  // Quotes protect text from a spreadsheet that splits on semicolons, and reveal truncation.
  quotes: (value) => typeof value === "string",
};

function compareByStart(left: PracticeSession, right: PracticeSession): number {
  if (left.startedAt === right.startedAt) return 0;
  return left.startedAt < right.startedAt ? -1 : 1;
}

export async function serializeCsv(
  sessions: PracticeSession[],
  phrases: Phrase[],
  onProgress?: ProgressListener,
): Promise<string> {
  const phraseTextById = new Map(phrases.map(({ id, text }) => [id, escapeText(text)]));

  function buildRow(session: PracticeSession) {
    return {
      Date: session.localDate,
      Practice: session.type,
      Count: session.count,
      Goal: session.goal,
      Seconds: session.durationSec,
      Phrase: session.phraseId && phraseTextById.get(session.phraseId),
      Note: session.note && escapeText(session.note),
      Started: formatLocalTimestamp(session.startedAt),
      Ended: formatLocalTimestamp(session.endedAt),
      "Phrase ID": session.phraseId,
      ID: session.id,
    };
  }

  // Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
  const chunks = [Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS])];
  await forEachBatch(
    [...sessions].sort(compareByStart),
    (batch) => chunks.push(Papa.unparse(batch.map(buildRow), UNPARSE_CONFIG)),
    onProgress,
  );
  return chunks.join(NEWLINE) + NEWLINE;
}
