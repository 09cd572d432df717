/** One minute holds a whole number of strikes at any integer BPM, so the loop cannot drift. */
export const RHYTHM_LOOP_SEC = 60;

/** Adds `bpm` evenly spaced copies of `strike` to `loop`. Tails wrap around to its start. */
export function mixRhythm<Samples extends Int16Array | Float32Array>(
  loop: Samples,
  strike: Samples,
  bpm: number,
): void {
  for (let strikeIndex = 0; strikeIndex < bpm; strikeIndex += 1) {
    const startIndex = Math.round((strikeIndex * loop.length) / bpm);
    for (let offset = 0; offset < strike.length; offset += 1) {
      loop[(startIndex + offset) % loop.length]! += strike[offset]!;
    }
  }
}
