export type ProgressListener = (completedFraction: number) => void;

/** Maps the progress of one step onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + (end - start) * fraction);
}
