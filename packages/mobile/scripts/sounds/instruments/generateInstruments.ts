import { join } from "node:path";

import { SILENCE_DURATIONS_SEC } from "../../../src/services/audio/playlist";
import { writeWav } from "../programs/ffmpeg";
import { createSilence, getDurationSec, mixClips } from "../signal/samples";
import { BEAD, BOWL, GREAT_BELL, SMALL_BELL, WOODEN_FISH } from "./instruments";
import { renderStrike } from "./renderStrike";

const TIMER_BELLS = [
  { name: "bowl", instrument: BOWL, intervalSec: 5 },
  { name: "small_bell", instrument: SMALL_BELL, intervalSec: 2.8 },
  { name: "wooden_fish", instrument: WOODEN_FISH, intervalSec: 0.9 },
];

function repeatStrike(
  strike: Float32Array,
  strikeCount: number,
  intervalSec: number,
): Float32Array {
  const clips = Array.from({ length: strikeCount }, (_, index) => ({
    samples: strike,
    startSec: index * intervalSec,
  }));
  return mixClips(clips, (strikeCount - 1) * intervalSec + getDurationSec(strike));
}

export function generateInstruments(outputDirectory: string): void {
  const writeSound = (name: string, samples: Float32Array) =>
    writeWav(join(outputDirectory, `${name}.wav`), samples);

  for (const { name, instrument, intervalSec } of TIMER_BELLS) {
    const strike = renderStrike(instrument);
    writeSound(name, strike);
    writeSound(`${name}_x2`, repeatStrike(strike, 2, intervalSec));
    writeSound(`${name}_x3`, repeatStrike(strike, 3, intervalSec));
    writeSound(`sit/${name}_minute`, mixClips([{ samples: strike, startSec: 0 }], 60));
  }
  for (const durationSec of SILENCE_DURATIONS_SEC) {
    writeSound(`sit/silence_${durationSec}s`, createSilence(durationSec));
  }
  writeSound("great_bell", renderStrike(GREAT_BELL));
  writeSound("bead", renderStrike(BEAD));
}
