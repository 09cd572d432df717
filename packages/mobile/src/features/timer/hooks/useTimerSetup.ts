import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useRuntime";

import { TIMER_SETUP_DOCUMENT } from "../store/timerDocuments";

export function useTimerSetup() {
  const { value, update } = useDocument(TIMER_SETUP_DOCUMENT);
  const canRingWhenLocked = useServices().notifier.canDeliverWhenClosed;
  return {
    config: value.config,
    canRingWhenLocked,
    keepScreenOn: value.keepScreenOn ?? !canRingWhenLocked,
    keepOtherAudio: value.keepOtherAudio,
    updateSetup: (changes: Partial<typeof value>) =>
      void update((setup) => ({ ...setup, ...changes })),
  };
}
