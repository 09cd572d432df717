import Papa from "papaparse";

import type { CsvFormat } from "./csvFormat";
import { INSIGHT_TIMER_FORMAT } from "./insightTimerFormat";
import { MEDITATION_ASSISTANT_FORMAT } from "./meditationAssistantFormat";
import { PINEGATE_FORMAT } from "./pinegateFormat";

const FORMATS = [PINEGATE_FORMAT, INSIGHT_TIMER_FORMAT, MEDITATION_ASSISTANT_FORMAT];
const DELIMITERS = [",", ";", "\t", "|"];
const MAX_PREAMBLE_LENGTH = 8192;

export type CsvHeader = {
  format: CsvFormat;
  delimiter: string;
  cells: string[];
  /** Has -1 for an optional column that the file lacks. */
  indexByColumn: Map<string, number>;
  lineNumber: number;
  /** The index in the text of the line after the header. */
  bodyOffset: number;
};

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, "");
}

function matchHeaderLine(line: string) {
  for (const delimiter of DELIMITERS) {
    if (!line.includes(delimiter)) continue;
    const cells = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
    const names = cells.map(normalizeColumnName);
    const findIndex = (column: string) => names.indexOf(normalizeColumnName(column));
    const format = FORMATS.find(({ requiredColumns }) =>
      requiredColumns.every((column) => findIndex(column) >= 0),
    );
    if (!format) continue;
    const columns = [...format.requiredColumns, ...format.optionalColumns];
    const indexByColumn = new Map(columns.map((column) => [column, findIndex(column)]));
    return { format, delimiter, cells, indexByColumn };
  }
  return null;
}

/** Finds the first line that is the header of a known format. Lines above it are ignored. */
export function findHeader(text: string): CsvHeader | null {
  let bodyOffset = 0;
  for (const [index, line] of text.slice(0, MAX_PREAMBLE_LENGTH).split("\n").entries()) {
    bodyOffset += line.length + 1;
    const match = matchHeaderLine(line);
    if (match) return { ...match, lineNumber: index + 1, bodyOffset };
  }
  return null;
}
