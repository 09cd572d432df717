/** One rate for every file, so that a playlist never reconfigures its output between items. */
export const SAMPLE_RATE_HZ = 22_050;

export function toSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function toGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function getDurationSec(samples: Float32Array): number {
  return samples.length / SAMPLE_RATE_HZ;
}

export function createSilence(durationSec: number): Float32Array {
  return new Float32Array(toSampleCount(durationSec));
}

export function applyGain(samples: Float32Array, levelDb: number): Float32Array {
  const gain = toGain(levelDb);
  return samples.map((sample) => sample * gain);
}

/** A raised cosine from 0 to 1, constant once `progress` reaches 1. */
function getFadeGain(progress: number): number {
  return progress < 1 ? (1 - Math.cos(Math.PI * progress)) / 2 : 1;
}

export function applyFades(
  samples: Float32Array,
  fadeInSec: number,
  fadeOutSec: number,
): Float32Array {
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) =>
      sample *
      getFadeGain(index / toSampleCount(fadeInSec)) *
      getFadeGain((lastIndex - index) / toSampleCount(fadeOutSec)),
  );
}

export type Clip = { samples: Float32Array; startSec: number };

/** Samples past `durationSec` wrap to the start, which keeps a loop continuous. */
export function mixClips(clips: readonly Clip[], durationSec: number): Float32Array {
  const mix = createSilence(durationSec);
  for (const { samples, startSec } of clips) {
    const startIndex = toSampleCount(startSec);
    samples.forEach((sample, index) => {
      mix[(startIndex + index) % mix.length]! += sample;
    });
  }
  return mix;
}
