import { buildMeditationSession } from "./buildMeditationSession";
import { normalizeCell, parseDurationSec } from "./cellValues";
import type { CsvFormat } from "./csvFormat";
import { buildNote } from "./rowReader";
import { getMinuteKey, parseTimestamp, toEpochMs } from "./timestamp";

/** Every activity is timed and has no count, so it becomes a meditation that names it in the note. */
export const INSIGHT_TIMER_FORMAT: CsvFormat = {
  id: "insightTimer",
  requiredColumns: ["Started At", "Duration"],
  optionalColumns: ["Preset", "Activity"],
  dateColumn: "Started At",
  isTimeZoneAmbiguous: false,
  readRow(row, { dateOrder, dayEndHour }) {
    const start = row.readRequired("Started At", (text) => parseTimestamp(text, dateOrder));
    const durationSec = row.readRequired("Duration", (text) => parseDurationSec(text, "H:M:S"));
    const activity = row.getText("Activity");
    const otherActivity = /^meditation\.?$/.test(normalizeCell(activity)) ? "" : activity;
    const fields = {
      id: `it-${getMinuteKey(start)}-${durationSec}`,
      startMs: toEpochMs(start, "local"),
      endMs: null,
      durationSec,
      note: buildNote("Preset", [otherActivity, row.getText("Preset")]),
    };
    return { session: buildMeditationSession(fields, dayEndHour) };
  },
};
