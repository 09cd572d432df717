import type { PracticeSession } from "@/lib/practice/practiceSession";
import type { Accumulation } from "@/store/accumulations";
import type { Bookmark } from "@/store/bookmarks";
import type { CustomPhrase } from "@/store/customPhrases";
import type { ReminderSettings } from "@/store/reminderSettings";
import type { Settings } from "@/store/settings";
import type { TimerPreset } from "@/store/timerPresets";

/** The kinds of record that are each stored as one list document. */
export const LIST_KINDS = ["accumulations", "customPhrases", "timerPresets", "bookmarks"] as const;
export const RECORD_KINDS = ["sessions", ...LIST_KINDS] as const;

export type ListKind = (typeof LIST_KINDS)[number];
export type RecordKind = (typeof RECORD_KINDS)[number];

export type RecordByKind = {
  sessions: PracticeSession;
  accumulations: Accumulation;
  customPhrases: CustomPhrase;
  timerPresets: TimerPreset;
  bookmarks: Bookmark;
};

export type Records = { [Kind in RecordKind]: RecordByKind[Kind][] };

export type Preferences = {
  settings: Omit<Settings, "hasOnboarded">;
  reminderSettings: ReminderSettings;
};

/** `isComplete` is false if some stored records could not be read. */
export type Snapshot = { records: Records; preferences: Preferences; isComplete: boolean };

export const EMPTY_RECORDS: Records = {
  sessions: [],
  accumulations: [],
  customPhrases: [],
  timerPresets: [],
  bookmarks: [],
};

export async function buildRecords(
  listRecords: <Kind extends RecordKind>(kind: Kind) => Promise<RecordByKind[Kind][]>,
): Promise<Records> {
  return {
    sessions: await listRecords("sessions"),
    accumulations: await listRecords("accumulations"),
    customPhrases: await listRecords("customPhrases"),
    timerPresets: await listRecords("timerPresets"),
    bookmarks: await listRecords("bookmarks"),
  };
}

export function hasRecords(records: Records): boolean {
  return RECORD_KINDS.some((kind) => records[kind].length > 0);
}

/** Shard sizes are estimated on the assumption that ids are short and ASCII. */
export function isValidId(id: string): boolean {
  return /^[a-z\d][\w.-]{0,79}$/i.test(id);
}
