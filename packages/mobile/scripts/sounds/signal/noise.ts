import { applyBandPass } from "./filters";
import { createSilence, SAMPLE_RATE_HZ, toGain } from "./samples";

/** A seeded linear congruential generator over [-1, 1), so that output is reproducible. */
export function createWhiteNoise(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return state / 2 ** 31;
  };
}

/** `decaySec` is the time that the level takes to fall by 60 dB. */
export type Resonance = { frequencyHz: number; levelDb: number; decaySec: number };

export function getResonanceGain({ levelDb, decaySec }: Resonance, timeSec: number): number {
  return toGain(levelDb - (60 * timeSec) / decaySec);
}

/** Decaying noise, one octave wide around `band.frequencyHz`. */
export function createNoiseBurst(band: Resonance): Float32Array {
  const sampleNoise = createWhiteNoise(band.frequencyHz);
  const noise = createSilence(band.decaySec).map(
    (_, index) => sampleNoise() * getResonanceGain(band, index / SAMPLE_RATE_HZ),
  );
  return applyBandPass(noise, band.frequencyHz, Math.SQRT2);
}
