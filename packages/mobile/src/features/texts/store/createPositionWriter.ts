import type { AppRuntime } from "@/store/appRuntime";
import { READING_POSITIONS_DOCUMENT, type ReadingPosition } from "@/store/readingPositions";

const WRITE_DELAY_MS = 400;

/** Debounces writes of the reading position, so that a scroll causes one write. */
export function createPositionWriter(runtime: AppRuntime) {
  const { update } = runtime.getDocument(READING_POSITIONS_DOCUMENT);
  let pendingPosition: ReadingPosition | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function flushPosition(): void {
    clearTimeout(timeout);
    const position = pendingPosition;
    if (!position) return;
    pendingPosition = null;
    void update((positions) => [
      position,
      ...positions.filter(({ textItemId }) => textItemId !== position.textItemId),
    ]);
  }

  function queuePosition(position: ReadingPosition): void {
    pendingPosition = position;
    clearTimeout(timeout);
    timeout = setTimeout(flushPosition, WRITE_DELAY_MS);
  }

  return { queuePosition, flushPosition };
}
