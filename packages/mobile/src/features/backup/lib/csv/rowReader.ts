import { MAX_NOTE_LENGTH } from "@/lib/practice/practiceSession";

import type { SkipReason } from "../parsedFile";
import { normalizeCell } from "./cellValues";

/** Receives normalised text, and returns null if it is invalid. */
type CellParser<Value> = (text: string) => Value | null;

export type RowReader = ReturnType<typeof createRowReader>;

export class RowError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason) {
    super(`CSV row skipped with reason "${reason.kind}"`);
    this.reason = reason;
  }
}

/** Joins the non-empty `lines`. `column` is reported if the note exceeds `MAX_NOTE_LENGTH`. */
export function buildNote(column: string, lines: string[]): string | null {
  const note = lines.filter(Boolean).join("\n");
  if (note.length > MAX_NOTE_LENGTH)
    throw new RowError({ kind: "invalidValue", column, value: note });
  return note || null;
}

export function createRowReader(cells: string[], indexByColumn: Map<string, number>) {
  function getText(column: string): string {
    return cells[indexByColumn.get(column) ?? -1]?.trim() ?? "";
  }

  function readOptional<Value>(column: string, parseCell: CellParser<Value>): Value | null {
    const text = getText(column);
    if (text === "") return null;
    const value = parseCell(normalizeCell(text));
    if (value === null) throw new RowError({ kind: "invalidValue", column, value: text });
    return value;
  }

  function readRequired<Value>(column: string, parseCell: CellParser<Value>): Value {
    const value = readOptional(column, parseCell);
    if (value === null) throw new RowError({ kind: "missingValue", column });
    return value;
  }

  return { getText, readOptional, readRequired };
}
