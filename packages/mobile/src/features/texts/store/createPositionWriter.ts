import type { AppRuntime } from "@/store/appRuntime";
import { READING_POSITIONS_DOCUMENT, type ReadingPosition } from "@/store/readingPositions";

const WRITE_DELAY_MS = 400;
/** Scrolling this many passages past a linked one counts as reading. */
const READ_ON_PASSAGE_COUNT = 3;

/**
 * Debounces writes of the reading position, so that a scroll causes one write. After a link to
 * `linkedPassageNumber`, it writes nothing until the user reads on.
 */
export function createPositionWriter(runtime: AppRuntime, linkedPassageNumber = -Infinity) {
  const { update } = runtime.getDocument(READING_POSITIONS_DOCUMENT);
  let isReading = false;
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
    isReading ||= position.passageNumber >= linkedPassageNumber + READ_ON_PASSAGE_COUNT;
    if (!isReading) return;
    pendingPosition = position;
    clearTimeout(timeout);
    timeout = setTimeout(flushPosition, WRITE_DELAY_MS);
  }

  return { queuePosition, flushPosition };
}
