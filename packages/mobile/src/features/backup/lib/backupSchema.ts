import * as v from "valibot";

import { MAX_NOTE_LENGTH, type PracticeSession } from "@/lib/practice/practiceSession";
import { accumulationSchema } from "@/store/accumulations";
import { bookmarkSchema } from "@/store/bookmarks";
import { customPhraseSchema } from "@/store/customPhrases";
import { decodeSession, sessionRowSchema } from "@/store/practice-log/sessionRows";
import { reminderSettingsSchema } from "@/store/reminderSettings";
import { settingsSchema } from "@/store/settings";
import { timerPresetSchema } from "@/store/timerPresets";

import { isValidId, RECORD_KINDS, type RecordByKind, type RecordKind } from "./records";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./serializeBackup";

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function isInstant(text: string): boolean {
  return INSTANT_PATTERN.test(text) && !Number.isNaN(Date.parse(text));
}

function isValidAmount(amount: number | null): boolean {
  return amount === null || (amount >= 0 && amount <= Number.MAX_SAFE_INTEGER);
}

function isValidSession(session: PracticeSession): boolean {
  return (
    isValidId(session.id) &&
    isInstant(session.startedAt) &&
    isInstant(session.endedAt) &&
    [session.count, session.goal, session.durationSec].every(isValidAmount) &&
    (session.phraseId === null || isValidId(session.phraseId)) &&
    (session.note === null || session.note.length <= MAX_NOTE_LENGTH)
  );
}

/** The fields that every version of the format has. */
export const backupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.number(),
});

/** Records are validated one by one, so that one invalid record does not reject the others. */
export const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  isComplete: v.boolean(),
  settings: v.omit(settingsSchema, ["hasOnboarded"]),
  reminderSettings: reminderSettingsSchema,
  ...v.entriesFromList(RECORD_KINDS, v.custom<unknown[]>(Array.isArray)),
});

export const RECORD_SCHEMAS: {
  [Kind in RecordKind]: v.GenericSchema<unknown, RecordByKind[Kind]>;
} = {
  sessions: v.pipe(sessionRowSchema, v.transform(decodeSession), v.check(isValidSession)),
  accumulations: accumulationSchema,
  // Each session of a phrase stores its id.
  customPhrases: v.pipe(
    customPhraseSchema,
    v.check(({ id }) => isValidId(id)),
  ),
  timerPresets: timerPresetSchema,
  bookmarks: bookmarkSchema,
};
