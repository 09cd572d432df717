import { SAMPLE_RATE_HZ, toGain } from "./samples";

type Polynomial = readonly [number, number, number];

/**
 * Applies the analogue filter numerator(s) / (s² + s / quality + 1) through the bilinear transform.
 * `numerator` lists the coefficients of s², s and 1.
 */
function applyBiquad(
  samples: Float32Array,
  frequencyHz: number,
  quality: number,
  numerator: Polynomial,
): Float32Array {
  const k = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const toDigital = ([quadratic, linear, constant]: Polynomial): Polynomial => [
    quadratic + linear * k + constant * k * k,
    2 * (constant * k * k - quadratic),
    quadratic - linear * k + constant * k * k,
  ];
  const [b0, b1, b2] = toDigital(numerator);
  const [a0, a1, a2] = toDigital([1, 1 / quality, 1]);

  let firstDelay = 0;
  let secondDelay = 0;
  return samples.map((input) => {
    const output = (b0 * input + firstDelay) / a0;
    firstDelay = b1 * input - a1 * output + secondDelay;
    secondDelay = b2 * input - a2 * output;
    return output;
  });
}

export function applyBandPass(
  samples: Float32Array,
  frequencyHz: number,
  quality: number,
): Float32Array {
  return applyBiquad(samples, frequencyHz, quality, [0, 1 / quality, 0]);
}

/** The ITU-R BS.1770 weighting: a 4 dB high shelf, then a high-pass filter. */
export function applyKWeighting(samples: Float32Array): Float32Array {
  const shelfGain = toGain(4);
  const shelved = applyBiquad(samples, 1682, Math.SQRT1_2, [
    shelfGain,
    Math.sqrt(2 * shelfGain),
    1,
  ]);
  return applyBiquad(shelved, 38.1, 0.5, [1, 0, 0]);
}
