import { readFileSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { mixRhythm } from "./mixRhythm";
import { buildRhythmWav } from "./native/buildRhythmWav";
import { SOUND_DURATIONS_SEC } from "./sounds";

const SAMPLE_RATE_HZ = 22_050;

function readWav(soundId: string): Uint8Array {
  const fileName = soundId.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return new Uint8Array(
    readFileSync(new URL(`../../../assets/sounds/${fileName}.wav`, import.meta.url)),
  );
}

function getSamples(wav: Uint8Array): Int16Array {
  return new Int16Array(wav.buffer, 44, new DataView(wav.buffer).getUint32(40, true) / 2);
}

it.each(Object.entries(SOUND_DURATIONS_SEC))(
  "the file of %s lasts %d s",
  (soundId, expectedSec) => {
    expect(getSamples(readWav(soundId)).length / SAMPLE_RATE_HZ).toBeCloseTo(expectedSec);
  },
);

describe("buildRhythmWav", () => {
  const strikeWav = readWav("woodenFish");

  it.each([30, 97, 180])("puts each of %i strikes within one sample of its beat", (bpm) => {
    const impulseWav = Uint8Array.from([...strikeWav.subarray(0, 44), 1, 0]);
    const samples = getSamples(buildRhythmWav(impulseWav, bpm));
    const errors: number[] = [];
    for (let index = samples.indexOf(1); index >= 0; index = samples.indexOf(1, index + 1)) {
      errors.push(Math.abs(index - (errors.length * 60 * SAMPLE_RATE_HZ) / bpm));
    }
    expect(errors).toHaveLength(bpm);
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  it("does not overflow where strikes overlap at the fastest tempo", () => {
    const samples = getSamples(buildRhythmWav(strikeWav, 180));
    const expected = new Float32Array(samples.length);
    mixRhythm(expected, Float32Array.from(getSamples(strikeWav)), 180);
    expect(samples.findIndex((sample, index) => sample !== expected[index])).toBe(-1);
  });
});
