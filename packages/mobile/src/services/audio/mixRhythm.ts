/** One minute holds a whole number of strikes at any integer BPM, so the loop cannot drift. */
export const RHYTHM_LOOP_SEC = 60;

/** Writes `bpm` evenly spaced copies of `strike` into the silent `loop`. */
export function mixRhythm<Samples extends Int16Array | Float32Array>(
  loop: Samples,
  strike: Samples,
  bpm: number,
): void {
  const beatLength = Math.floor(loop.length / bpm);
  // Every beat is the same: one strike plus the tails of the earlier ones.
  for (let index = 0; index < strike.length; index += 1) {
    loop[index % beatLength]! += strike[index]!;
  }
  for (let beatIndex = 1; beatIndex < bpm; beatIndex += 1) {
    loop.copyWithin(Math.round((beatIndex * loop.length) / bpm), 0, beatLength);
  }
}
