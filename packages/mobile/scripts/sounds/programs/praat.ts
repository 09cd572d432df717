import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { withTemporaryDirectory } from "../../../../../scripts/withTemporaryDirectory";
import { SAMPLE_RATE_HZ } from "../signal/samples";
import { readAudio, writeWav } from "./ffmpeg";

/** `timeSec` is a time in the input. Praat interpolates linearly between points. */
export type TierPoint = { timeSec: number; value: number };

type Manipulation = {
  stretchFactors: readonly TierPoint[];
  pitchesHz: readonly TierPoint[];
  formantRatio: number;
};

/** Overriding the sample rate shifts the formants, so the tiers cancel its change of pitch and speed. */
function createScript({ stretchFactors, pitchesHz, formantRatio }: Manipulation): string {
  const formatPoints = (points: readonly TierPoint[], scale: number) =>
    points.map(({ timeSec, value }) => `Add point: ${timeSec}, ${value * scale}`).join("\n");

  return `
    Read from file: "input.wav"
    duration = Get total duration
    manipulation = To Manipulation: 0.01, 75, 160
    durationTier = Create DurationTier: "duration", 0, duration
    ${formatPoints(stretchFactors, formantRatio)}
    pitchTier = Create PitchTier: "pitch", 0, duration
    ${formatPoints(pitchesHz, 1 / formantRatio)}
    selectObject: manipulation, durationTier
    Replace duration tier
    selectObject: manipulation, pitchTier
    Replace pitch tier
    selectObject: manipulation
    random_initializeWithSeedUnsafelyButPredictably: 1
    Get resynthesis (overlap-add)
    Override sampling frequency: ${Math.round(SAMPLE_RATE_HZ * formantRatio)}
    Save as WAV file: "output.wav"
  `;
}

export function resynthesizeVoice(samples: Float32Array, manipulation: Manipulation): Float32Array {
  return withTemporaryDirectory((directory) => {
    const scriptPath = join(directory, "resynthesise.praat");
    writeFileSync(scriptPath, createScript(manipulation));
    writeWav(join(directory, "input.wav"), samples);
    execFileSync("praat", ["--run", scriptPath]);
    return readAudio(join(directory, "output.wav"));
  });
}
