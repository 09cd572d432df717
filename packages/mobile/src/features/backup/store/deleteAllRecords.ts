import type { AppRuntime } from "@/store/appRuntime";
import { READING_POSITIONS_DOCUMENT } from "@/store/readingPositions";

import { LIST_DOCUMENTS } from "./recordDocuments";

/** Rejects at the first failed write. Calling it again completes the deletion. */
export async function deleteAllRecords(runtime: AppRuntime): Promise<void> {
  // Drafts are first, because the next launch would commit them to the log.
  await runtime.recorder.discardAllDrafts();
  await runtime.practiceLog.deleteAllSessions();
  for (const definition of [...Object.values(LIST_DOCUMENTS), READING_POSITIONS_DOCUMENT]) {
    await runtime.getDocument<unknown>(definition).clear();
  }
}
