import { createStore } from "zustand/vanilla";

import { i18n } from "@/i18n/i18n";
import {
  MAX_PAUSE_MS,
  MIN_LOGGED_MEDITATION_SEC,
  type MeditationResult,
} from "@/lib/practice/meditationResult";
import { getPracticeDate } from "@/lib/practice/practiceSession";
import type { PlaybackState, PlaybackStatus } from "@/services/audio/audioDriver";
import type { MeditationPlayer } from "@/services/audio/meditationPlayer";
import type { NarrationId } from "@/services/audio/sounds";
import { getActiveMeditations } from "@/store/activeMeditations";
import { defineRuntimeSingleton, type AppRuntime } from "@/store/appRuntime";
import { logMeditation } from "@/store/logMeditation";

import {
  applyStatus,
  buildGuidedSession,
  getPausedMs,
  type GuidedPlayback,
} from "../lib/guidedPlayback";

/** The most listening time that a killed process can lose. */
const DRAFT_INTERVAL_SEC = 5;

type GuidedState = { playback: GuidedPlayback | null; result: MeditationResult | null };

function createGuidedController(runtime: AppRuntime) {
  const store = createStore<GuidedState>(() => ({ playback: null, result: null }));
  let player: MeditationPlayer | null = null;
  let nextDraftSec = MIN_LOGGED_MEDITATION_SEC;

  store.subscribe(({ playback }) =>
    getActiveMeditations(runtime).setState({ isGuidedActive: playback !== null }),
  );

  function setPlaybackState(state: PlaybackState): void {
    store.setState(({ playback }) => ({ playback: playback && { ...playback, state } }));
  }

  function openPlayer({ meditationId, positionSec }: GuidedPlayback): void {
    player?.release();
    player = runtime.services.audio.playNarration(meditationId, {
      lockScreenTitle: i18n.t(`guided.${meditationId}.title`),
      startSec: positionSec,
      onStatus: handleStatus,
    });
  }

  function handleStatus(status: PlaybackStatus): void {
    const previous = store.getState().playback;
    if (!previous) return;
    const playback = applyStatus(previous, status);
    store.setState({ playback });

    const hasExpired = getPausedMs(playback, Date.now()) > MAX_PAUSE_MS;
    if (playback.state === "finished" || hasExpired) void endMeditation();
    else if (playback.positionSec >= nextDraftSec) {
      nextDraftSec = playback.positionSec + DRAFT_INTERVAL_SEC;
      void runtime.recorder.saveDraft(buildGuidedSession(playback, Date.now()));
    }
  }

  async function endMeditation(): Promise<void> {
    const { playback } = store.getState();
    if (!playback || !player) return;
    player.release();
    player = null;
    const result = await logMeditation(runtime.recorder, buildGuidedSession(playback, Date.now()));
    store.setState({ playback: null, result });
  }

  return {
    store,
    startMeditation(meditationId: NarrationId): void {
      if (store.getState().playback) return;
      const startedAtMs = Date.now();
      const playback: GuidedPlayback = {
        sessionId: runtime.services.createId(),
        meditationId,
        startedAtMs,
        localDate: getPracticeDate(startedAtMs, runtime.settings.getValue().dayEndHour),
        state: "loading",
        positionSec: 0,
      };
      nextDraftSec = MIN_LOGGED_MEDITATION_SEC;
      store.setState({ playback, result: null });
      openPlayer(playback);
    },
    pauseMeditation(): void {
      player?.pause();
      setPlaybackState("paused");
    },
    resumeMeditation(): void {
      const { playback } = store.getState();
      if (playback?.state === "failed") openPlayer(playback);
      else player?.resume();
    },
    endMeditation,
    dismissResult: () => store.setState({ result: null }),
  };
}

export const getGuidedController = defineRuntimeSingleton(createGuidedController);
