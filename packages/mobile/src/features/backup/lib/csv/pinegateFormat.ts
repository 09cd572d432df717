import * as v from "valibot";

import type { Phrase } from "@/lib/phrases/listPhrases";
import { isCountedType, PRACTICE_TYPES, type PracticeType } from "@/lib/practice/practiceSession";
import { customPhraseSchema } from "@/store/customPhrases";

import { isValidId } from "../records";
import { getEndedAt } from "./buildMeditationSession";
import { normalizeCell, parseAmount } from "./cellValues";
import type { CsvFormat } from "./csvFormat";
import { buildNote, type RowReader } from "./rowReader";
import { unescapeText } from "./spreadsheetText";
import { getMinuteKey, parseTimestamp, toEpochMs } from "./timestamp";

function parseId(text: string): string | null {
  return isValidId(text) ? text : null;
}

/** Also accepts the English labels, such as "Bows" and "Guided meditation". */
function parsePracticeType(text: string): PracticeType | null {
  const firstWord = /[a-z]+/.exec(text)?.[0];
  return PRACTICE_TYPES.find((type) => firstWord === type || firstWord === `${type}s`) ?? null;
}

/** `unmatchedText` is a phrase that was typed without an id and that the app does not have. */
function readPhrase(row: RowReader, phrases: Phrase[]) {
  const id = row.readOptional("Phrase ID", parseId);
  const text = unescapeText(row.getText("Phrase"));
  if (id === null && text === "") return { phraseId: null };

  const knownPhrase = phrases.find((phrase) =>
    id === null
      ? [phrase.text, phrase.romanisation ?? ""].map(normalizeCell).includes(normalizeCell(text))
      : phrase.id.toLowerCase() === id,
  );
  if (knownPhrase) return { phraseId: knownPhrase.id };
  if (id === null) return { phraseId: null, unmatchedText: text };
  const customPhrase = v.safeParse(customPhraseSchema, { id, text });
  return { phraseId: id, customPhrase: customPhrase.success ? customPhrase.output : undefined };
}

/** A row that is typed into a spreadsheet needs only Date, Practice, and Count or Seconds. */
export const PINEGATE_FORMAT: CsvFormat = {
  id: "pinegateCsv",
  requiredColumns: ["Date", "Practice"],
  optionalColumns: [
    "Count",
    "Goal",
    "Seconds",
    "Phrase",
    "Note",
    "Started",
    "Ended",
    "Phrase ID",
    "ID",
  ],
  dateColumn: "Date",
  isoColumn: "Started",
  isTimeZoneAmbiguous: false,
  readRow(row, { dateOrder, phrases }) {
    const parseCellTimestamp = (text: string) => parseTimestamp(text, dateOrder);
    const day = row.readRequired("Date", parseCellTimestamp);
    const start = row.readOptional("Started", parseCellTimestamp) ?? day;
    const end = row.readOptional("Ended", parseCellTimestamp);
    const startMs = toEpochMs(start, "local");
    const type = row.readRequired("Practice", parsePracticeType);
    const amount = row.readRequired(isCountedType(type) ? "Count" : "Seconds", parseAmount);
    const durationSec = row.readOptional("Seconds", parseAmount) ?? 0;
    const { phraseId, customPhrase, unmatchedText = "" } = readPhrase(row, phrases);
    const session = {
      id: row.readOptional("ID", parseId) ?? `${type}-${getMinuteKey(start)}-${amount}`,
      type,
      startedAt: new Date(startMs).toISOString(),
      endedAt: getEndedAt(startMs, end && toEpochMs(end, "local"), durationSec),
      localDate: day.date,
      count: row.readOptional("Count", parseAmount),
      goal: row.readOptional("Goal", parseAmount),
      durationSec,
      phraseId,
      note: buildNote("Note", [unmatchedText, unescapeText(row.getText("Note"))]),
    };
    return { session, customPhrase };
  },
};
