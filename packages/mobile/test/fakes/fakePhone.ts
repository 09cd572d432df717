import { onTestFinished, vi } from "vitest";

import { createAudioService } from "@/services/audio/audioService";

import { createFakeAudioDriver } from "./fakeAudioDriver";
import { createFakeNotifier } from "./fakeNotifier";
import { createFakeStorage } from "./fakeStorage";
import { createTestRuntime } from "./testRuntime";

export type FakePhone = ReturnType<typeof createFakePhone>;
export type HeardBell = { atSec: number; sound: string; channel: "audio" | "notification" };

/** Installs fake timers. Audio, notifications and storage outlive each launch of the app. */
export function createFakePhone(notifierState?: Parameters<typeof createFakeNotifier>[0]) {
  const startMs = new Date(2027, 0, 8, 6).getTime();
  const storage = createFakeStorage();
  const notifier = createFakeNotifier({ isForeground: true, ...notifierState });
  const audioDriver = createFakeAudioDriver();
  const notifiedBells: HeardBell[] = [];

  function restoreTimers(): void {
    vi.unstubAllGlobals();
    vi.useRealTimers();
  }

  restoreTimers();
  onTestFinished(restoreTimers);
  vi.useFakeTimers({ now: startMs });
  const fakeSetInterval = setInterval;
  // JavaScript intervals do not fire on a locked Android phone.
  vi.stubGlobal("setInterval", (callback: () => void, intervalMs: number) =>
    fakeSetInterval(() => {
      if (notifier.device.isForeground) callback();
    }, intervalMs),
  );

  const getElapsedSec = (atMs = Date.now()) => (atMs - startMs) / 1000;

  function deliverNotifications(): void {
    for (const { sound } of notifier.deliverDue()) {
      if (sound) notifiedBells.push({ atSec: getElapsedSec(), sound, channel: "notification" });
    }
  }

  async function advanceTime(durationSec: number): Promise<void> {
    const endMs = Date.now() + Math.round(durationSec * 1000);
    // Notifications are delivered on whole seconds.
    do {
      await vi.advanceTimersByTimeAsync(Math.min(1000 - (Date.now() % 1000), endMs - Date.now()));
      if (Date.now() % 1000 === 0) deliverNotifications();
    } while (Date.now() < endMs);
  }

  return {
    storage,
    notifier,
    audioDriver,
    advanceTime,
    getElapsedSec,
    launchApp() {
      notifier.device.isForeground = true;
      audioDriver.enterForeground();
      return createTestRuntime({ storage, notifier, audio: createAudioService(audioDriver) });
    },
    killApp(): void {
      notifier.device.isForeground = false;
      notifier.setForegroundFilter(() => true);
      audioDriver.players.forEach((player) => player.release());
      // clearAllTimers also resets the clock.
      const nowMs = Date.now();
      vi.clearAllTimers();
      vi.setSystemTime(nowMs);
    },
    lockScreen(): void {
      notifier.device.isForeground = false;
      audioDriver.enterBackground();
    },
    unlockScreen(): void {
      notifier.device.isForeground = true;
      audioDriver.enterForeground();
    },
    listHeardBells(): HeardBell[] {
      const audioBells = audioDriver.audibleStrikes.map(({ soundId, atMs }): HeardBell => ({
        atSec: getElapsedSec(atMs),
        sound: soundId,
        channel: "audio",
      }));
      return [...audioBells, ...notifiedBells].sort((a, b) => a.atSec - b.atSec);
    },
    readSessions: () => createTestRuntime({ storage }).practiceLog.readMonth("2027-01"),
  };
}
