import { SILENCE_DURATIONS_SEC, type Track } from "@/services/audio/playlist";
import type { TimerConfig } from "@/store/timerPresets";

import { listBells } from "./bells";
import { getDurationMin } from "./sit";

/** Keeps status events coming past the end, so that a locked phone logs the sit. */
const TRAILING_SILENCE: Track = { kind: "silence", durationSec: 10 };

function buildSilence(totalSec: number): Track[] {
  const tracks: Track[] = [];
  let remainingSec = totalSec;
  for (const durationSec of SILENCE_DURATIONS_SEC) {
    for (; remainingSec >= durationSec; remainingSec -= durationSec) {
      tracks.push({ kind: "silence", durationSec });
    }
  }
  return tracks;
}

/** Returns tracks whose timeline equals the sit's: settling, one track a minute, the ending bell. */
export function buildPlaylist(config: TimerConfig): Track[] {
  const bells = listBells(config);
  const bellPositionsSec = new Set(bells.map((bell) => bell.positionSec));
  const tracks = buildSilence(config.settleSec);

  for (let minute = 0; minute < getDurationMin(config); minute += 1) {
    const hasBell = bellPositionsSec.has(config.settleSec + minute * 60);
    tracks.push(
      hasBell
        ? { kind: "bellMinute", soundId: config.sound }
        : { kind: "silence", durationSec: 60 },
    );
  }
  const endingBell = bells.find((bell) => bell.kind === "end");
  if (endingBell) tracks.push({ kind: "bell", soundId: endingBell.soundId });
  return [...tracks, TRAILING_SILENCE];
}
