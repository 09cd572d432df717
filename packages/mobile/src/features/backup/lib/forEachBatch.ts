import type { ProgressListener } from "@/lib/progress";
import { runInSlices } from "@/lib/runInSlices";

const BATCH_SIZE = 250;

/** Visits `items` in order, and lets the UI render between batches. */
export function forEachBatch<Item>(
  items: Item[],
  visitBatch: (batch: Item[]) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  function* visitBatches() {
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      visitBatch(batch);
      onProgress?.((startIndex + batch.length) / items.length);
      if (batch.length === BATCH_SIZE) yield;
    }
  }
  return runInSlices(visitBatches());
}
