import { applyKWeighting } from "./filters";
import { applyGain, toSampleCount } from "./samples";

const WINDOW_LENGTH = toSampleCount(0.4);
const HOP_LENGTH = toSampleCount(0.1);

export function getEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

function toLufs(meanSquare: number): number {
  return -0.691 + 10 * Math.log10(meanSquare);
}

export function getPeakDb(samples: Float32Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** The loudness of the loudest 400 ms, which suits a single strike. */
export function getMaxMomentaryLufs(samples: Float32Array): number {
  const weighted = applyKWeighting(samples);
  let maxEnergy = 0;
  for (let index = 0; index < weighted.length; index += HOP_LENGTH) {
    maxEnergy = Math.max(maxEnergy, getEnergy(weighted.subarray(index, index + WINDOW_LENGTH)));
  }
  return toLufs(maxEnergy / WINDOW_LENGTH);
}

/** Sets the ungated loudness of `samples`, which suits continuous voice. */
export function normalizeLoudness(samples: Float32Array, targetLufs: number): Float32Array {
  const loudnessLufs = toLufs(getEnergy(applyKWeighting(samples)) / samples.length);
  return applyGain(samples, targetLufs - loudnessLufs);
}
