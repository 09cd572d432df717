import { STATUS_INTERVAL_MS, type Player, type StatusListener } from "../audioDriver";
import { getRunningContext } from "./audioContext";

export type Clip = { buffer: AudioBuffer; startSec: number };

export type Timeline = {
  loadClips: () => Promise<Clip[]>;
  durationSec: number;
  isLooping?: boolean;
};

function scheduleClips(output: GainNode, clips: Clip[], fromSec: number, loop: boolean) {
  const { context } = output;
  const originSec = context.currentTime - fromSec;
  const sources = clips
    .filter(({ buffer, startSec }) => startSec + buffer.duration > fromSec)
    .map(({ buffer, startSec }) => {
      const source = new AudioBufferSourceNode(context, { buffer, loop });
      source.connect(output);
      source.start(
        context.currentTime + Math.max(0, startSec - fromSec),
        Math.max(0, fromSec - startSec),
      );
      return source;
    });
  return { output, sources, originSec };
}

/** Schedules every clip on the audio clock, which browsers do not throttle in hidden tabs. */
export function createTimelinePlayer(
  { loadClips, durationSec, isLooping = false }: Timeline,
  onStatus: StatusListener,
): Player {
  let playback: ReturnType<typeof scheduleClips> | null = null;
  let statusTimer: ReturnType<typeof setInterval> | undefined;
  let shouldPlay = false;
  let pausedAtSec = 0;
  let volume = 1;

  function getPositionSec(): number {
    if (!playback) return pausedAtSec;
    const elapsedSec = playback.output.context.currentTime - playback.originSec;
    return isLooping ? elapsedSec % durationSec : Math.min(elapsedSec, durationSec);
  }

  function reportStatus(): void {
    const positionSec = getPositionSec();
    if (positionSec >= durationSec) {
      pause();
      return onStatus({ state: "finished", positionSec });
    }
    const isRunning = playback?.output.context.state === "running";
    onStatus({ state: isRunning ? "playing" : "paused", positionSec });
  }

  async function startPlayback(): Promise<void> {
    const [context, clips] = await Promise.all([getRunningContext(), loadClips()]);
    if (!shouldPlay || playback) return;
    const output = new GainNode(context, { gain: volume });
    output.connect(context.destination);
    playback = scheduleClips(output, clips, pausedAtSec, isLooping);
    statusTimer = setInterval(reportStatus, STATUS_INTERVAL_MS);
    reportStatus();
  }

  function play(): void {
    shouldPlay = true;
    startPlayback().catch(() => {
      if (shouldPlay) onStatus({ state: "failed", positionSec: pausedAtSec });
    });
  }

  function pause(): void {
    shouldPlay = false;
    pausedAtSec = getPositionSec();
    clearInterval(statusTimer);
    playback?.sources.forEach((source) => source.stop());
    playback?.output.disconnect();
    playback = null;
  }

  return {
    play,
    pause,
    release: pause,
    async seekTo(positionSec) {
      const shouldResume = shouldPlay;
      pause();
      pausedAtSec = positionSec;
      if (shouldResume) play();
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      if (playback) playback.output.gain.value = volume;
    },
  };
}
