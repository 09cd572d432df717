import Papa from "papaparse";

import { BackupError } from "../backupError";
import { MAX_FILE_BYTES } from "../parsedFile";
import { type CsvHeader, findHeader } from "./findHeader";

const MIN_STORED_SESSION_BYTES = 100;
/** More rows can never be stored, and converting them could exhaust the memory of a phone. */
const MAX_ROW_COUNT = MAX_FILE_BYTES / MIN_STORED_SESSION_BYTES;

export type CsvRow = { cells: string[]; lineNumber: number };
export type CsvTable = { header: CsvHeader; rows: CsvRow[] };

function countLines(cells: string[]): number {
  return cells.join("").split("\n").length;
}

/** Some programs omit the trailing empty cells of every row, and a footer starts with a word. */
function isLastRowPartial({ header, rows }: CsvTable): boolean {
  const firstShortRow = rows.find(({ cells }) => cells.length < header.cells.length);
  return firstShortRow === rows.at(-1) && /^\d/.test(firstShortRow?.cells[0] ?? "");
}

/** Returns the rows below the header, without empty rows and repeats of the header. */
export function readTable(fileText: string): CsvTable {
  // Papa Parse accepts only one kind of line ending in a file.
  const text = fileText.replace(/\r\n?/g, "\n");
  const header = findHeader(text);
  if (!header) throw new BackupError("unrelated");

  const table: CsvTable = { header, rows: [] };
  let lineNumber = header.lineNumber + 1;
  Papa.parse<string[]>(text.slice(header.bodyOffset), {
    delimiter: header.delimiter,
    newline: "\n",
    step({ data: cells, errors }) {
      // After an unbalanced quote, the following rows would be read as the text of one cell.
      if (errors.length > 0) throw new BackupError("truncated", lineNumber);
      if (table.rows.length > MAX_ROW_COUNT) throw new BackupError("full");
      const hasData = cells.some(
        (cell, index) => cell.trim() !== "" && cell !== header.cells[index],
      );
      if (hasData) table.rows.push({ cells, lineNumber });
      lineNumber += countLines(cells);
    },
  });

  if (!text.endsWith("\n") && isLastRowPartial(table)) {
    throw new BackupError("truncated", table.rows.at(-1)?.lineNumber);
  }
  return table;
}
