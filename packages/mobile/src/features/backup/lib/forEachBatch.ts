import { runInSlices } from "@/lib/runInSlices";

const BATCH_SIZE = 250;

export type ProgressListener = (completedFraction: number) => void;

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

/** Maps the progress of one step onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + (end - start) * fraction);
}
