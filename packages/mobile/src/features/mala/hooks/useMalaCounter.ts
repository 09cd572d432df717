import { useMalaPhrase } from "@/hooks/usePhrases";
import { useRoundCounter } from "@/hooks/useRoundCounter";
import { useServices } from "@/hooks/useRuntime";
import { useSetting } from "@/hooks/useSetting";
import { useSounds } from "@/hooks/useSounds";

import { FULL_MALA_BEAD_COUNT, getBeadCount } from "../lib/ringGeometry";

const SOUND_IDS = ["bead", "smallBell", "woodenFish"] as const;

export function useMalaCounter() {
  const { haptics } = useServices();
  const playSound = useSounds("temple", SOUND_IDS);
  const isSoundOn = useSetting("malaSoundOn");
  const goal = useSetting("malaGoal");
  const phrase = useMalaPhrase();
  const { counter, resetCount } = useRoundCounter({
    type: "mala",
    goal,
    phraseId: phrase?.id ?? null,
  });
  const roundLength = goal ?? FULL_MALA_BEAD_COUNT;

  // A round of 1080 passes the guru bead nine times before it ends.
  function selectSound(totalCount: number): (typeof SOUND_IDS)[number] {
    if (totalCount % roundLength === 0) return "smallBell";
    return totalCount % getBeadCount(goal) === 0 ? "woodenFish" : "bead";
  }

  function countBead(): void {
    counter.incrementCount(Date.now());
    const soundId = selectSound(counter.store.getState().totalCount);
    if (isSoundOn) playSound(soundId);
    if (soundId === "smallBell") haptics.playCompletion();
    else haptics.playTap();
  }

  return { counter, goal, roundLength, phrase, countBead, resetCount };
}
