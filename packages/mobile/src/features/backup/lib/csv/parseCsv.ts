import { scaleProgress, type ProgressListener } from "@/lib/progress";
import type { CustomPhrase } from "@/store/customPhrases";

import { forEachBatch } from "../forEachBatch";
import type { ParsedFile, ParseOptions, SkippedEntry } from "../parsedFile";
import { EMPTY_RECORDS } from "../records";
import type { RowContext } from "./csvFormat";
import { createDateOrderDetector } from "./dateOrderDetector";
import { type CsvRow, type CsvTable, readTable } from "./readTable";
import { createRowReader, RowError } from "./rowReader";
import { createSessionCollector } from "./sessionCollector";

const REPLACEMENT_CHARACTER = "\ufffd";

async function detectDateOrder({ header, rows }: CsvTable, onProgress: ProgressListener) {
  const { dateColumn, isoColumn } = header.format;
  const detector = createDateOrderDetector();

  function addRow({ cells }: CsvRow): void {
    const row = createRowReader(cells, header.indexByColumn);
    detector.addDate(row.getText(dateColumn), isoColumn ? row.getText(isoColumn) : "");
  }

  await forEachBatch(rows, (batch) => batch.forEach(addRow), onProgress);
  return detector.getResult();
}

async function convertRows(
  { header, rows }: CsvTable,
  context: RowContext,
  onProgress: ProgressListener,
) {
  const collector = createSessionCollector();
  const phrasesById = new Map<string, CustomPhrase>();
  const skippedEntries: SkippedEntry[] = [];

  function addRow({ cells, lineNumber }: CsvRow): void {
    try {
      const hasExtraCells = cells.slice(header.cells.length).some((cell) => cell.trim() !== "");
      if (hasExtraCells) throw new RowError({ kind: "extraCells" });
      const row = createRowReader(cells, header.indexByColumn);
      const { session, customPhrase } = header.format.readRow(row, context);
      if (!collector.addSession(session)) throw new RowError({ kind: "duplicate" });
      if (customPhrase) phrasesById.set(customPhrase.id, customPhrase);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedEntries.push({ position: lineNumber, reason: error.reason });
    }
  }

  await forEachBatch(rows, (batch) => batch.forEach(addRow), onProgress);
  const sessions = collector.listSessions();
  const records = { ...EMPTY_RECORDS, sessions, customPhrases: [...phrasesById.values()] };
  return { records, skippedEntries };
}

export async function parseCsv(
  text: string,
  { choices, dayEndHour, phrases }: ParseOptions,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  const table = readTable(text);
  const { format } = table.header;
  const detected = await detectDateOrder(table, scaleProgress(onProgress, 0, 0.2));
  const { dateOrder = detected.dateOrder, timeZone = "utc" } = choices;
  const context = { dateOrder, timeZone, dayEndHour, phrases };
  return {
    format: format.id,
    ...(await convertRows(table, context, scaleProgress(onProgress, 0.2, 1))),
    preferences: null,
    choices: {
      ...(detected.isAmbiguous && { dateOrder }),
      ...(format.isTimeZoneAmbiguous && { timeZone }),
    },
    warning: text.includes(REPLACEMENT_CHARACTER) ? "invalidEncoding" : null,
  };
}
