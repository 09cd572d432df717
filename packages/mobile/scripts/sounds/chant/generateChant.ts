import { join } from "node:path";

import { WOODEN_FISH } from "../instruments/instruments";
import { renderStrike } from "../instruments/renderStrike";
import { applyFilterGraph, writeAac } from "../programs/ffmpeg";
import { applyReverb, type Room } from "../signal/applyReverb";
import { normalizeLoudness } from "../signal/loudness";
import { createWhiteNoise } from "../signal/noise";
import { applyGain, mixClips, SAMPLE_RATE_HZ, type Clip } from "../signal/samples";
import { BEAT_SEC, BEATS_PER_STRIKE, createScore, OPENING_BEATS, type ScoreLine } from "./score";
import { ASSEMBLY, LEADER } from "./singers";
import { singLine } from "./singLine";
import { speakLine } from "./speakLine";

const HALL: Room = { decaySec: 1.8, levelDb: -6 };
const LOUDNESS_LUFS = -20;
const VOICE_FILTERS = "highpass=f=70,highshelf=f=3000:g=-4";
const WOODEN_FISH_LEVEL_DB = -7;
const ROLL_TIMES_SEC = [0.1, 0.75, 1.25, 1.63, 1.92, 2.14, 2.31, 2.44, 2.55, 2.64, 2.72];
const ROLL_STEP_DB = -1.4;
const AAC_FRAME_SEC = 1024 / SAMPLE_RATE_HZ;

function renderVoices(lines: readonly ScoreLine[]): Clip[] {
  const sampleNoise = createWhiteNoise(1);
  return lines.flatMap(({ syllables, startBeat, isSolo }) => {
    const spokenLine = speakLine(syllables);
    const singers = isSolo ? [LEADER] : ASSEMBLY;
    return singers.map((singer) => singLine(spokenLine, startBeat * BEAT_SEC, singer, sampleNoise));
  });
}

/** Omits the last strike, so that the loop restarts in a pause that masks a player's gap. */
function renderWoodenFish(beatCount: number): Clip[] {
  const strike = applyGain(renderStrike(WOODEN_FISH), WOODEN_FISH_LEVEL_DB);
  const clips = ROLL_TIMES_SEC.map((startSec, index) => ({
    samples: applyGain(strike, index * ROLL_STEP_DB),
    startSec,
  }));
  for (let beat = OPENING_BEATS; beat < beatCount - BEATS_PER_STRIKE; beat += BEATS_PER_STRIKE) {
    clips.push({ samples: strike, startSec: beat * BEAT_SEC });
  }
  return clips;
}

export function generateChant(outputDirectory: string): void {
  const { lines, beatCount } = createScore();
  // A whole number of frames leaves the encoder nothing to pad.
  const durationSec = Math.ceil((beatCount * BEAT_SEC) / AAC_FRAME_SEC) * AAC_FRAME_SEC;

  const rawVoices = mixClips(renderVoices(lines), durationSec);
  const voices = normalizeLoudness(applyFilterGraph(rawVoices, VOICE_FILTERS), LOUDNESS_LUFS);
  const dryMix = mixClips(
    [{ samples: voices, startSec: 0 }, ...renderWoodenFish(beatCount)],
    durationSec,
  );
  const loop = mixClips([{ samples: applyReverb(dryMix, HALL), startSec: 0 }], durationSec);
  writeAac(join(outputDirectory, "chant.m4a"), normalizeLoudness(loop, LOUDNESS_LUFS));
}
