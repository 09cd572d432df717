import { resynthesizeVoice, type TierPoint } from "../programs/praat";
import { applyFades, applyGain, type Clip } from "../signal/samples";
import { BEAT_SEC, FINAL_SYLLABLE_BEATS, RECITING_PITCH_HZ } from "./score";
import type { Singer } from "./singers";
import type { Nucleus, SpokenLine } from "./speakLine";

const ONSET_JITTER_SEC = 0.022;
const PITCH_JITTER_CENTS = 14;
const PITCH_POINT_INTERVAL_SEC = 0.09;
/** A tier holds one value for each time, so a step needs two points this far apart. */
const STEP_WIDTH_SEC = 1e-6;

type Note = Nucleus & { stretchFactor: number };

/** Stretches each nucleus so that the next one starts within ONSET_JITTER_SEC of its beat. */
function fitToBeats(
  nuclei: readonly Nucleus[],
  firstOnsetSec: number,
  sampleNoise: () => number,
): Note[] {
  let onsetSec = firstOnsetSec;
  return nuclei.map((nucleus, index) => {
    const next = nuclei[index + 1];
    const nextOnsetSec = (index + 1) * BEAT_SEC + sampleNoise() * ONSET_JITTER_SEC;
    const sungSec = next
      ? nextOnsetSec - onsetSec - (next.startSec - nucleus.endSec)
      : FINAL_SYLLABLE_BEATS * BEAT_SEC;
    onsetSec = nextOnsetSec;
    return { ...nucleus, stretchFactor: sungSec / (nucleus.endSec - nucleus.startSec) };
  });
}

function getStretchPoints({ startSec, endSec, stretchFactor }: Note): TierPoint[] {
  return [
    { timeSec: startSec - STEP_WIDTH_SEC, value: 1 },
    { timeSec: startSec, value: stretchFactor },
    { timeSec: endSec, value: stretchFactor },
    { timeSec: endSec + STEP_WIDTH_SEC, value: 1 },
  ];
}

function getPitchPoints(note: Note, detuneCents: number, sampleNoise: () => number): TierPoint[] {
  const spokenSec = note.endSec - note.startSec;
  const intervalCount = Math.ceil((spokenSec * note.stretchFactor) / PITCH_POINT_INTERVAL_SEC);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const cents = note.semitones * 100 + detuneCents + sampleNoise() * PITCH_JITTER_CENTS;
    return {
      timeSec: note.startSec + (spokenSec * index) / intervalCount,
      value: RECITING_PITCH_HZ * 2 ** (cents / 1200),
    };
  });
}

/** Sings `line` with its first vowel at `startSec`. */
export function singLine(
  line: SpokenLine,
  startSec: number,
  singer: Singer,
  sampleNoise: () => number,
): Clip {
  const firstOnsetSec = sampleNoise() * ONSET_JITTER_SEC;
  const notes = fitToBeats(line.nuclei, firstOnsetSec, sampleNoise);
  const sung = resynthesizeVoice(line.samples, {
    stretchFactors: notes.flatMap(getStretchPoints),
    pitchesHz: notes.flatMap((note) => getPitchPoints(note, singer.detuneCents, sampleNoise)),
    formantRatio: singer.formantRatio,
  });
  return {
    samples: applyGain(applyFades(sung, 0.1, 2 * BEAT_SEC), singer.levelDb),
    startSec: startSec + firstOnsetSec - line.nuclei[0]!.startSec,
  };
}
