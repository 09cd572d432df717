import { speakPhones, type Phone } from "../programs/festival";
import type { Syllable } from "./parseLine";
import { RECITING_PITCH_HZ } from "./score";

const PAUSE: Phone = { name: "pau", durationSec: 0.15 };
const CONSONANT_SEC = 0.06;
const VOWEL_SEC = 0.14;
/** The transition at each end of a vowel, which keeps its spoken length when sung. */
const TRANSITION_SEC = 0.045;

/** The steady centre of a vowel, as times in the spoken line. */
export type Nucleus = { startSec: number; endSec: number; semitones: number };
export type SpokenLine = { samples: Float32Array; nuclei: Nucleus[] };

function toConsonant(name: string): Phone {
  return { name, durationSec: CONSONANT_SEC };
}

export function speakLine(syllables: readonly Syllable[]): SpokenLine {
  const phones = [PAUSE];
  const nuclei: Nucleus[] = [];
  for (const { onset, vowel, coda, semitones } of syllables) {
    phones.push(...onset.map(toConsonant));
    const vowelStartSec = phones.reduce((sum, phone) => sum + phone.durationSec, 0);
    nuclei.push({
      startSec: vowelStartSec + TRANSITION_SEC,
      endSec: vowelStartSec + VOWEL_SEC - TRANSITION_SEC,
      semitones,
    });
    phones.push({ name: vowel, durationSec: VOWEL_SEC }, ...coda.map(toConsonant));
  }
  return { samples: speakPhones([...phones, PAUSE], RECITING_PITCH_HZ), nuclei };
}
