import type { NarrationId } from "@/services/audio/sounds";

import { GUIDED_MEDITATIONS } from "../data/guidedMeditations";

/** Status events are half a second apart, and a caption must not trail the voice. */
const CAPTION_LEAD_SEC = 0.5;

/** Returns the key of the last cue that started by `positionSec`, also in the silence after it. */
export function findCaptionKey(meditationId: NarrationId, positionSec: number) {
  const startedCues = GUIDED_MEDITATIONS[meditationId].cues.filter(
    (cue) => cue.startSec <= positionSec + CAPTION_LEAD_SEC,
  );
  return startedCues.at(-1)?.captionKey ?? null;
}
