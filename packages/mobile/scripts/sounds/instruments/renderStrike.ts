import { getMaxMomentaryLufs } from "../signal/loudness";
import { createNoiseBurst, getResonanceGain } from "../signal/noise";
import { applyFades, applyGain, createSilence, mixClips, SAMPLE_RATE_HZ } from "../signal/samples";
import type { Instrument, Mode } from "./instruments";

/** Below 1, so that a beating pair swells and dips without cancelling. */
const PAIRED_PARTIAL_GAIN = 0.45;
const FADE_OUT_FRACTION = 0.3;

function renderMode(mode: Mode, durationSec: number): Float32Array {
  return createSilence(durationSec).map((_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const getSine = (frequencyHz: number) => Math.sin(2 * Math.PI * frequencyHz * timeSec);
    const pairedPartial = mode.beatHz
      ? PAIRED_PARTIAL_GAIN * getSine(mode.frequencyHz + mode.beatHz)
      : 0;
    return (getSine(mode.frequencyHz) + pairedPartial) * getResonanceGain(mode, timeSec);
  });
}

export function renderStrike(instrument: Instrument): Float32Array {
  const { modes, noiseBands, contactSec, isSoftClipped, durationSec, loudnessLufs } = instrument;
  const layers = [
    ...modes.map((mode) => renderMode(mode, durationSec)),
    ...noiseBands.map(createNoiseBurst),
  ];
  const mix = mixClips(
    layers.map((samples) => ({ samples, startSec: 0 })),
    durationSec,
  );
  const shaped = isSoftClipped ? mix.map(Math.tanh) : mix;
  const strike = applyFades(shaped, contactSec, durationSec * FADE_OUT_FRACTION);
  return applyGain(strike, loudnessLufs - getMaxMomentaryLufs(strike));
}
