import {
  STATUS_INTERVAL_MS,
  type AudioDriver,
  type AudioMode,
  type StatusListener,
} from "@/services/audio/audioDriver";
import { RHYTHM_LOOP_SEC } from "@/services/audio/mixRhythm";
import { getPlaylistDurationSec, getTrackStartsSec } from "@/services/audio/playlist";
import { SOUND_DURATIONS_SEC, type SoundId } from "@/services/audio/sounds";

import { createFakePlayer, type FakeMedia, type FakePlayer } from "./fakePlayer";

const BACKGROUND_LIMIT_WITHOUT_LOCK_SCREEN_MS = 180_000;

/** Models expo-audio on a phone. Playback follows `Date.now` and timers, so use fake timers. */
export function createFakeAudioDriver() {
  const players = new Set<FakePlayer>();
  const audibleStrikes: { soundId: SoundId; atMs: number }[] = [];
  const device = {
    mode: null as AudioMode | null,
    isSilenced: false,
    mediaVolume: 1,
    isInterrupted: false,
    backgroundedAtMs: null as number | null,
    /** Seconds played for each second of wall-clock time. */
    playbackRate: 1,
    streamDurationSec: 600,
    statusIntervalMs: STATUS_INTERVAL_MS,
    /** Return false to drop a periodic status event, as a stalled JavaScript thread does. */
    shouldDeliverStatus: (): boolean => true,
  };
  let interruptedPlayers: FakePlayer[] = [];
  let backgroundedPlayers: FakePlayer[] = [];

  const isMuted = () => device.isSilenced && !device.mode?.playsInSilentMode;
  const listPlayingPlayers = () => [...players].filter((player) => player.state.isPlaying);

  function canPlay(hasLockScreen: boolean): boolean {
    if (device.isInterrupted) return false;
    if (device.backgroundedAtMs === null) return true;
    const isWithinLimit =
      Date.now() - device.backgroundedAtMs < BACKGROUND_LIMIT_WITHOUT_LOCK_SCREEN_MS;
    return device.mode?.shouldPlayInBackground === true && (hasLockScreen || isWithinLimit);
  }

  function addPlayer(media: FakeMedia, onStatus: StatusListener): FakePlayer {
    const player = createFakePlayer(media, onStatus, {
      device,
      canPlay,
      onStrike(soundId, atMs) {
        if (!isMuted()) audibleStrikes.push({ soundId, atMs });
      },
      onRelease: () => void players.delete(player),
    });
    players.add(player);
    return player;
  }

  function resumePlayers(pausedPlayers: FakePlayer[]): void {
    pausedPlayers.filter((player) => players.has(player)).forEach((player) => player.play());
  }

  const driver: AudioDriver = {
    async setMode(mode) {
      if (mode.shouldPlayInBackground && !mode.playsInSilentMode) {
        throw new Error("shouldPlayInBackground requires playsInSilentMode");
      }
      device.mode = mode;
    },
    getMediaVolume: () => device.mediaVolume,
    createSoundPlayer: (soundId, onStatus) =>
      addPlayer(
        {
          name: soundId,
          durationSec: SOUND_DURATIONS_SEC[soundId],
          strikes: [{ soundId, atSec: 0 }],
        },
        onStatus,
      ),
    createStreamPlayer(source, { isLooping }, onStatus) {
      const name = "id" in source ? source.id : source.uri;
      return addPlayer({ name, durationSec: device.streamDurationSec, isLooping }, onStatus);
    },
    createRhythmPlayer: async (_bpm, onStatus) =>
      addPlayer({ name: "rhythm", durationSec: RHYTHM_LOOP_SEC, isLooping: true }, onStatus),
    createPlaylistPlayer(tracks, onStatus) {
      const startsSec = getTrackStartsSec(tracks);
      const strikes = tracks.flatMap((track, index) =>
        track.kind === "silence" ? [] : [{ soundId: track.soundId, atSec: startsSec[index]! }],
      );
      return addPlayer(
        { name: "playlist", durationSec: getPlaylistDurationSec(tracks), strikes },
        onStatus,
      );
    },
  };

  return {
    ...driver,
    device,
    /** The players that have not been released. */
    players,
    audibleStrikes,
    listAudiblePlayers: () =>
      listPlayingPlayers().filter(({ state }) => state.volume > 0 && !isMuted()),
    enterBackground(): void {
      device.backgroundedAtMs = Date.now();
      backgroundedPlayers = device.mode?.shouldPlayInBackground ? [] : listPlayingPlayers();
      backgroundedPlayers.forEach((player) => player.pause());
    },
    enterForeground(): void {
      device.backgroundedAtMs = null;
      resumePlayers(backgroundedPlayers.splice(0));
    },
    beginInterruption(): void {
      device.isInterrupted = true;
      interruptedPlayers = listPlayingPlayers();
      interruptedPlayers.forEach((player) => player.pause());
    },
    endInterruption({ shouldResume = true } = {}): void {
      device.isInterrupted = false;
      if (shouldResume) resumePlayers(interruptedPlayers);
    },
  };
}
