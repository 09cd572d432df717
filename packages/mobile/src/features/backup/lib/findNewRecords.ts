import { forEachBatch } from "./forEachBatch";
import { buildRecords, type RecordByKind, type RecordKind, type Records } from "./records";

/** The fields that identify a record whose id differs, as after a CSV file loses its ID column. */
const CONTENT_FIELDS: { [Kind in RecordKind]: (keyof RecordByKind[Kind])[] } = {
  sessions: ["type", "startedAt", "localDate", "count", "durationSec", "phraseId"],
  accumulations: ["phraseId", "targetCount", "openingCount", "startDate"],
  // Sessions refer to a phrase by id, so equal text does not make two phrases interchangeable.
  customPhrases: ["id"],
  timerPresets: ["name", "settleSec", "durationMin", "intervalMin", "sound"],
  bookmarks: ["textItemId", "passageNumber"],
};

async function findNewOfKind<Kind extends RecordKind>(
  kind: Kind,
  incoming: RecordByKind[Kind][],
  stored: RecordByKind[Kind][],
): Promise<RecordByKind[Kind][]> {
  const unmatchedById = new Map(incoming.map((record) => [record.id, record]));
  // Each stored record matches one incoming record at most: two equal malas in a day are both real.
  const storedCountByContent = new Map<string, number>();
  const newRecords: RecordByKind[Kind][] = [];

  function getContentKey(record: RecordByKind[Kind]): string {
    return CONTENT_FIELDS[kind].map((field) => record[field]).join("|");
  }

  function matchById(storedRecord: RecordByKind[Kind]): void {
    if (unmatchedById.delete(storedRecord.id)) return;
    const key = getContentKey(storedRecord);
    storedCountByContent.set(key, (storedCountByContent.get(key) ?? 0) + 1);
  }

  function matchByContent(incomingRecord: RecordByKind[Kind]): void {
    const key = getContentKey(incomingRecord);
    const storedCount = storedCountByContent.get(key) ?? 0;
    if (storedCount > 0) storedCountByContent.set(key, storedCount - 1);
    else newRecords.push(incomingRecord);
  }

  await forEachBatch(stored, (batch) => batch.forEach(matchById));
  await forEachBatch([...unmatchedById.values()], (batch) => batch.forEach(matchByContent));
  return newRecords;
}

/** Returns the records of `incoming` that `stored` lacks. */
export function findNewRecords(incoming: Records, stored: Records): Promise<Records> {
  return buildRecords((kind) => findNewOfKind(kind, incoming[kind], stored[kind]));
}
