import type { NarrationId } from "@/services/audio/sounds";

import { GUIDED_MEDITATIONS } from "../data/guidedMeditations";

/** Status events are half a second apart, and a caption must not trail the voice. */
const CAPTION_LEAD_SEC = 0.5;

/** A caption stays through the silence after it, for those who open their eyes to read it. */
export function findCaptionKey(meditationId: NarrationId, positionSec: number) {
  const startedCues = GUIDED_MEDITATIONS[meditationId].cues.filter(
    (cue) => cue.startSec <= positionSec + CAPTION_LEAD_SEC,
  );
  return startedCues[startedCues.length - 1]?.captionKey ?? null;
}
