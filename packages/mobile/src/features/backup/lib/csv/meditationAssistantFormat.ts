import { buildMeditationSession } from "./buildMeditationSession";
import { normalizeCell, parseDurationSec } from "./cellValues";
import type { CsvFormat } from "./csvFormat";
import { buildNote } from "./rowReader";
import { getMinuteKey, parseTimestamp, toEpochMs } from "./timestamp";

/** The ID column is ignored, because each installation of that app counts from 1. */
export const MEDITATION_ASSISTANT_FORMAT: CsvFormat = {
  id: "meditationAssistant",
  requiredColumns: ["Length", "Started"],
  optionalColumns: ["Completed", "Message"],
  dateColumn: "Started",
  isTimeZoneAmbiguous: true,
  readRow(row, { dateOrder, timeZone, dayEndHour }) {
    const start = row.readRequired("Started", (text) => parseTimestamp(text, dateOrder));
    const durationSec = row.readRequired("Length", (text) => parseDurationSec(text, "H:M"));
    // The end can be derived, so an invalid one does not skip the row.
    const end = parseTimestamp(normalizeCell(row.getText("Completed")), dateOrder);
    const fields = {
      id: `ma-${getMinuteKey(start)}-${durationSec}`,
      startMs: toEpochMs(start, timeZone),
      endMs: end && toEpochMs(end, timeZone),
      durationSec,
      note: buildNote("Message", [row.getText("Message")]),
    };
    return { session: buildMeditationSession(fields, dayEndHour) };
  },
};
