import { expect, it } from "vitest";

import { NARRATION_IDS } from "@/services/audio/sounds";

import { GUIDED_MEDITATIONS } from "../data/guidedMeditations";
import { findCaptionKey } from "./findCaptionKey";

it("returns null before the first cue", () => {
  expect(findCaptionKey("breathing", 0)).toBeNull();
});

it.each(NARRATION_IDS)("shows each caption of %s for as long as it is spoken", (id) => {
  for (const { captionKey, startSec, endSec } of GUIDED_MEDITATIONS[id].cues) {
    expect(findCaptionKey(id, startSec)).toBe(captionKey);
    expect(findCaptionKey(id, endSec)).toBe(captionKey);
  }
});
