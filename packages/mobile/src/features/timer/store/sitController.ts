import { createStore } from "zustand/vanilla";

import { createTaskQueue } from "@/lib/createTaskQueue";
import { getIsoMonth } from "@/lib/isoMonth";
import type { MeditationResult } from "@/lib/practice/meditationResult";
import { getPracticeDate } from "@/lib/practice/practiceSession";
import { getActiveMeditations } from "@/store/activeMeditations";
import { defineRuntimeSingleton, type AppRuntime } from "@/store/appRuntime";
import { logMeditation } from "@/store/logMeditation";
import type { TimerConfig } from "@/store/timerPresets";

import {
  applyEnd,
  applyPause,
  applyResume,
  buildSitSession,
  getPhase,
  getPositionSec,
  isRunning,
  type Sit,
} from "../lib/sit";
import { findMissingPermission } from "./bellPermissions";
import { startBellScheduler, type BellScheduler } from "./bells/startBellScheduler";
import { ACTIVE_SIT_DOCUMENT } from "./timerDocuments";

type SitControllerState = { result: MeditationResult | null; isAudioInterrupted: boolean };

function createSitController(runtime: AppRuntime) {
  const sitDocument = runtime.getDocument(ACTIVE_SIT_DOCUMENT);
  const store = createStore<SitControllerState>(() => ({
    result: null,
    isAudioInterrupted: false,
  }));
  const enqueue = createTaskQueue();
  let bells: { sit: Sit; scheduler: BellScheduler } | null = null;
  let isRinging = false;

  function publishActivity(): void {
    const isSitActive = isRinging || sitDocument.getValue() !== null;
    getActiveMeditations(runtime).setState({ isSitActive });
  }

  function stopBells(): void {
    bells?.scheduler.stop();
    bells = null;
    store.setState({ isAudioInterrupted: false });
  }

  function startBells(sit: Sit, fromPositionSec: number | null): void {
    stopBells();
    store.setState({ result: null });
    isRinging = true;
    const scheduler = startBellScheduler(runtime, sit, {
      fromPositionSec,
      onTick(audioState) {
        store.setState(audioState);
        if (!isRunning(sit, Date.now()) && !store.getState().result) void logEndedSit();
      },
      onRelease() {
        isRinging = false;
        publishActivity();
      },
    });
    bells = { sit, scheduler };
  }

  function applyTransition(transition: (sit: Sit, nowMs: number) => Sit, nowMs = Date.now()) {
    void sitDocument.update((sit) => sit && transition(sit, nowMs));
  }

  function clearSit({ id }: Sit): Promise<boolean> {
    return sitDocument.update((sit) => (sit?.id === id ? null : sit));
  }

  /** Every open browser tab reaches the end of a sit, and the first to do so logs and clears it. */
  async function showResultFromOtherTab(): Promise<void> {
    const sit = bells?.sit;
    if (!sit || isRunning(sit, Date.now()) || store.getState().result) return;
    const sessions = await runtime.practiceLog.readMonth(getIsoMonth(sit.localDate));
    const session = sessions.find(({ id }) => id === sit.id);
    if (session)
      store.setState({ result: { durationSec: session.durationSec, outcome: "logged" } });
  }

  // The session has the sit's id, so repeating this after a kill cannot log it twice.
  function logEndedSit(): Promise<void> {
    return enqueue(async () => {
      // Another browser tab may have paused or ended the sit.
      await sitDocument.synchronize();
      const sit = sitDocument.getValue();
      if (!sit) return showResultFromOtherTab();
      if (getPhase(sit, Date.now()) !== "ended") return;
      const result = await logMeditation(runtime.recorder, buildSitSession(sit, Date.now()));
      store.setState({ result });
      // Keeping an unsaved sit lets the next launch log it.
      if (result.outcome !== "saveFailed") await clearSit(sit);
    });
  }

  async function restoreSit(): Promise<void> {
    await logEndedSit();
    const sit = sitDocument.getValue();
    if (!sit || !isRunning(sit, Date.now())) {
      // A sit that has just been logged may still be ringing its ending bell.
      if (!store.getState().result) stopBells();
    } else if (bells?.sit.originMs === sit.originMs) {
      bells.scheduler.recoverAudio();
    } else {
      startBells(sit, null);
    }
  }

  sitDocument.store.subscribe(publishActivity);
  runtime.services.storage.addExternalWriteListener?.((key) => {
    if (key.startsWith(ACTIVE_SIT_DOCUMENT.keyPrefix)) void restoreSit();
  });

  return {
    store,
    async startSit(config: TimerConfig, { keepOtherAudio = false } = {}): Promise<void> {
      const { notifier, createId } = runtime.services;
      // Without permission no notification would ring, so the playlist takes over.
      const usesNotifications = keepOtherAudio && (await findMissingPermission(notifier)) === null;
      if (sitDocument.getValue()) return;
      const nowMs = Date.now();
      const sit: Sit = {
        id: createId(),
        config,
        bellDelivery: usesNotifications ? "notifications" : "playlist",
        localDate: getPracticeDate(nowMs, runtime.settings.getValue().dayEndHour),
        startedAtMs: nowMs,
        originMs: nowMs,
        pausedAtMs: null,
        endedAtMs: null,
      };
      startBells(sit, 0);
      await sitDocument.update((storedSit) => storedSit ?? sit);
      const activeSit = sitDocument.getValue();
      // Another browser tab stored a sit first, and replacing it would lose its session.
      if (activeSit && activeSit.id !== sit.id) {
        stopBells();
        await restoreSit();
      }
    },
    pauseSit(): void {
      applyTransition(applyPause);
      if (sitDocument.getValue()?.pausedAtMs) stopBells();
    },
    resumeSit(): void {
      const nowMs = Date.now();
      const sit = sitDocument.getValue();
      if (!sit || isRunning(sit, nowMs)) return;
      if (getPhase(sit, nowMs) === "ended") return void logEndedSit();
      applyTransition(applyResume, nowMs);
      startBells(applyResume(sit, nowMs), getPositionSec(sit, nowMs));
    },
    endSit(): Promise<void> {
      stopBells();
      applyTransition(applyEnd);
      return logEndedSit();
    },
    /** Syncs with storage and the clock. Call at launch and on each return to the foreground. */
    restoreSit,
    dismissResult(): void {
      if (!store.getState().result) return;
      const unsavedSit = sitDocument.getValue();
      // The recorder still holds its session, and the storage notice offers the retry.
      if (unsavedSit) void clearSit(unsavedSit);
      stopBells();
      store.setState({ result: null });
    },
  };
}

export const getSitController = defineRuntimeSingleton(createSitController);
