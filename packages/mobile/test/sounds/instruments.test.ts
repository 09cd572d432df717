import { describe, expect, it } from "vitest";

import { applyBandPass } from "../../scripts/sounds/signal/filters";
import { getMaxMomentaryLufs, getPeakDb } from "../../scripts/sounds/signal/loudness";
import { getDurationSec, SAMPLE_RATE_HZ, toSampleCount } from "../../scripts/sounds/signal/samples";
import { readSoundFile, readWavSamples, WAV_HEADER_BYTES } from "./soundFiles";

const TIMER_BELLS = ["bowl", "small_bell", "wooden_fish"];
const ENDING_BELLS = TIMER_BELLS.flatMap((bell) => [
  { name: bell, strikeCount: 1 },
  { name: `${bell}_x2`, strikeCount: 2 },
  { name: `${bell}_x3`, strikeCount: 3 },
]);
const STRUCK_SOUNDS = [
  ...ENDING_BELLS,
  { name: "great_bell", strikeCount: 1 },
  { name: "bead", strikeCount: 1 },
];

function getWindowPeaksDb(samples: Float32Array, windowSec: number): number[] {
  const windowLength = toSampleCount(windowSec);
  return Array.from({ length: Math.ceil(samples.length / windowLength) }, (_, index) =>
    getPeakDb(samples.subarray(index * windowLength, (index + 1) * windowLength)),
  );
}

/** No partial is as high as 9.5 kHz, so a sudden rise in that band is a strike or a click. */
function countTransients(samples: Float32Array): number {
  const noiseFloorDb = -92;
  const band = applyBandPass(applyBandPass(samples, 9500, 1), 9500, 1);
  const levelsDb = getWindowPeaksDb(band, 0.1).map((levelDb) => Math.max(levelDb, noiseFloorDb));
  return levelsDb.filter((levelDb, index) => levelDb > (levelsDb[index - 1] ?? noiseFloorDb) + 6)
    .length;
}

describe.each(STRUCK_SOUNDS)("$name", ({ name, strikeCount }) => {
  const samples = readWavSamples(name);

  it("is mono 16-bit PCM with a plain header", () => {
    const file = readSoundFile(`${name}.wav`);
    expect({
      formatCode: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRateHz: file.readUInt32LE(24),
      bitDepth: file.readUInt16LE(34),
      dataBytes: file.readUInt32LE(40),
    }).toEqual({
      formatCode: 1,
      channelCount: 1,
      sampleRateHz: SAMPLE_RATE_HZ,
      bitDepth: 16,
      dataBytes: file.length - WAV_HEADER_BYTES,
    });
  });

  it("is under the 30 s limit of an iOS notification sound", () => {
    expect(getDurationSec(samples)).toBeLessThan(30);
  });

  it("peaks at least 2 dB below full scale", () => {
    expect(getPeakDb(samples)).toBeLessThan(-2);
  });

  it("starts and ends at zero", () => {
    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });

  it("has one transient for each strike and no clicks", () => {
    expect(countTransients(samples)).toBe(strikeCount);
  });
});

it("counts a click at -50 dBFS in a decay as a transient", () => {
  const samples = readWavSamples("bowl");
  samples[toSampleCount(6.05)]! += 0.003;
  expect(countTransients(samples)).toBe(2);
});

it("matches the loudness of the timer bells within 0.5 LU", () => {
  const levelsLufs = TIMER_BELLS.map((bell) => getMaxMomentaryLufs(readWavSamples(bell)));
  expect(Math.max(...levelsLufs) - Math.min(...levelsLufs)).toBeLessThan(0.5);
});

it.each([
  { name: "bowl", partialHz: 918 },
  { name: "small_bell", partialHz: 2148 },
  { name: "great_bell", partialHz: 345 },
])("$name beats at $partialHz Hz, which a phone speaker can play", ({ name, partialHz }) => {
  const partial = applyBandPass(readWavSamples(name), partialHz, 30);
  const levelsDb = getWindowPeaksDb(partial.subarray(toSampleCount(1), toSampleCount(6)), 0.05);
  const swellsDb = levelsDb.map((levelDb, index) => Math.max(...levelsDb.slice(index)) - levelDb);
  expect(Math.max(...swellsDb)).toBeGreaterThan(4);
});

describe("sit playlist items", () => {
  it.each(TIMER_BELLS)("%s_minute is the single strike padded to exactly 60 s", (bell) => {
    const expected = new Float32Array(toSampleCount(60));
    expected.set(readWavSamples(bell));
    const actual = readWavSamples(`sit/${bell}_minute`);
    expect(Buffer.compare(Buffer.from(actual.buffer), Buffer.from(expected.buffer))).toBe(0);
  });

  it.each([60, 10, 1])("silence_%is is silent for exactly that long", (durationSec) => {
    const samples = readWavSamples(`sit/silence_${durationSec}s`);
    expect(getDurationSec(samples)).toBe(durationSec);
    expect(getPeakDb(samples)).toBe(-Infinity);
  });
});
