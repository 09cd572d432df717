import { DAY_SET_IDS, TRADITION_IDS } from "@pinegate/calendar";
import * as v from "valibot";

import type { DocumentDefinition } from "./storedDocument";

/** A wall-clock time as `HH:mm`. */
const timeSchema = v.pipe(v.string(), v.isoTime());

export const reminderSettingsSchema = v.object({
  eveningOn: v.fallback(v.boolean(), false),
  eveningTime: v.fallback(timeSchema, "19:00"),
  morningOn: v.fallback(v.boolean(), false),
  morningTime: v.fallback(timeSchema, "06:00"),
  verseOn: v.fallback(v.boolean(), false),
  verseTime: v.fallback(timeSchema, "08:00"),
  /** A tradition without an entry uses its default day sets. */
  daySetIdsByTradition: v.fallback(
    v.record(v.picklist(TRADITION_IDS), v.array(v.picklist(DAY_SET_IDS))),
    {},
  ),
});

export type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;

export const REMINDER_SETTINGS_DOCUMENT: DocumentDefinition<ReminderSettings> = {
  keyPrefix: "reminders/v1",
  schema: reminderSettingsSchema,
  defaultValue: v.parse(reminderSettingsSchema, {}),
};
