import { join } from "node:path";

import { withTemporaryDirectory } from "../../../../../scripts/withTemporaryDirectory";
import { applyFilterGraph, writeWav } from "../programs/ffmpeg";
import { getEnergy } from "./loudness";
import { createNoiseBurst } from "./noise";
import { applyGain, mixClips } from "./samples";

/** `levelDb` is the reverberation's energy relative to the direct sound. */
export type Room = { decaySec: number; levelDb: number };

const PRE_DELAY_SEC = 0.015;
/** Wood and air absorb high frequencies first. */
const OCTAVE_BANDS = [
  { frequencyHz: 250, decayRatio: 1 },
  { frequencyHz: 500, decayRatio: 1 },
  { frequencyHz: 1000, decayRatio: 0.9 },
  { frequencyHz: 2000, decayRatio: 0.75 },
  { frequencyHz: 4000, decayRatio: 0.5 },
  { frequencyHz: 8000, decayRatio: 0.25 },
];

function createImpulseResponse({ decaySec, levelDb }: Room): Float32Array {
  const bands = OCTAVE_BANDS.map(({ frequencyHz, decayRatio }) => ({
    samples: createNoiseBurst({ frequencyHz, levelDb: 0, decaySec: decaySec * decayRatio }),
    startSec: PRE_DELAY_SEC,
  }));
  const reverberation = mixClips(bands, PRE_DELAY_SEC + decaySec);
  const response = applyGain(reverberation, levelDb - 10 * Math.log10(getEnergy(reverberation)));
  response[0] = 1;
  return response;
}

/** The result is `room.decaySec` longer than `samples`, and its level needs normalising. */
export function applyReverb(samples: Float32Array, room: Room): Float32Array {
  return withTemporaryDirectory((directory) => {
    const responsePath = join(directory, "response.wav");
    writeWav(responsePath, createImpulseResponse(room));
    return applyFilterGraph(samples, `[0]apad=pad_dur=${room.decaySec}[padded];[padded][1]afir`, [
      responsePath,
    ]);
  });
}
