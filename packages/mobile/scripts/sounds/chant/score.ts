import { LINES, TITLE } from "./heartSutra";
import { parseLine, type Syllable } from "./parseLine";

export const RECITING_PITCH_HZ = 110;
export const BEAT_SEC = 0.36;
/** Each syllable takes one beat, except the last of a line. */
export const FINAL_SYLLABLE_BEATS = 2.5;
export const BEATS_PER_STRIKE = 2;
/** The wooden fish plays a roll alone for this many beats before the title. */
export const OPENING_BEATS = 10;
const MIN_BREATH_BEATS = 1.5;

export type ScoreLine = { syllables: Syllable[]; startBeat: number; isSolo: boolean };

/** Starts every line on a strike of the wooden fish. The leader sings the title alone. */
export function createScore(): { lines: ScoreLine[]; beatCount: number } {
  const lines: ScoreLine[] = [];
  let beatCount = OPENING_BEATS;
  for (const text of [TITLE, ...LINES]) {
    const syllables = parseLine(text);
    lines.push({ syllables, startBeat: beatCount, isSolo: text === TITLE });
    const lineBeats = syllables.length - 1 + FINAL_SYLLABLE_BEATS + MIN_BREATH_BEATS;
    beatCount += Math.ceil(lineBeats / BEATS_PER_STRIKE) * BEATS_PER_STRIKE;
  }
  return { lines, beatCount };
}
