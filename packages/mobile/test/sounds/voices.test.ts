import { describe, expect, it } from "vitest";

import { GUIDED_MEDITATIONS } from "@/features/guided/data/guidedMeditations";
import { captions } from "@/i18n/locales/en/messages.json";

import { BOWL } from "../../scripts/sounds/instruments/instruments";
import { readM4aDurationSec } from "./soundFiles";

it("chants for at least two minutes", () => {
  expect(readM4aDurationSec("chant.m4a")).toBeGreaterThanOrEqual(120);
});

describe.each([
  { id: "breathing", fileName: "breathing.m4a", expectedSec: 300 },
  { id: "lovingKindness", fileName: "loving_kindness.m4a", expectedSec: 420 },
  { id: "bodyScan", fileName: "body_scan.m4a", expectedSec: 600 },
] as const)("guided meditation $id", ({ id, fileName, expectedSec }) => {
  const { durationSec, cues } = GUIDED_MEDITATIONS[id];

  it(`lasts ${expectedSec} s in both its audio and its data`, () => {
    expect(readM4aDurationSec(`guided/${fileName}`)).toBeCloseTo(expectedSec, 1);
    expect(durationSec).toBe(expectedSec);
  });

  it("has cues for exactly its English captions", () => {
    const expectedKeys = Object.keys(captions[id]).map((cueId) => `captions.${id}.${cueId}`);
    expect(new Set(cues.map((cue) => cue.captionKey))).toEqual(new Set(expectedKeys));
  });

  it("leaves at least 2 s after each cue, before the next cue or the closing bowl", () => {
    const closingBowlSec = durationSec - BOWL.durationSec;
    const gapsSec = cues.map(
      (cue, index) => (cues[index + 1]?.startSec ?? closingBowlSec) - cue.endSec,
    );
    expect(Math.min(...gapsSec)).toBeGreaterThanOrEqual(2);
  });
});
