import type { PlaybackState, Player, StatusListener } from "../audioDriver";
import { getRunningContext } from "./audioContext";

const STATUS_EVENTS = ["timeupdate", "playing", "pause", "ended", "error"];
const GAIN_SMOOTHING_SEC = 0.05;

type MediaChannel = { media: HTMLAudioElement; source?: MediaElementAudioSourceNode };

// Chromium never frees a media source while its context runs, so released ones are reused.
const idleChannels: MediaChannel[] = [];

function getPlaybackState(media: HTMLAudioElement): PlaybackState {
  if (media.error) return "failed";
  if (media.ended) return "finished";
  if (media.paused) return "paused";
  return media.readyState < media.HAVE_FUTURE_DATA ? "loading" : "playing";
}

/** Streams a long file. Volume uses a gain node, since Safari on iOS ignores `media.volume`. */
export function createMediaPlayer(
  uri: string,
  isLooping: boolean,
  onStatus: StatusListener,
): Player {
  const channel: MediaChannel = idleChannels.pop() ?? { media: new Audio() };
  const { media } = channel;
  media.src = uri;
  media.loop = isLooping;
  const abortController = new AbortController();
  let output: GainNode | null = null;
  let shouldPlay = false;
  let volume = 1;

  function reportStatus(): void {
    onStatus({ state: getPlaybackState(media), positionSec: media.currentTime });
  }

  async function startPlayback(): Promise<void> {
    const context = await getRunningContext();
    if (!shouldPlay) return;
    if (!output) {
      output = new GainNode(context, { gain: volume });
      channel.source ??= context.createMediaElementSource(media);
      channel.source.connect(output).connect(context.destination);
    }
    await media.play();
  }

  function pause(): void {
    shouldPlay = false;
    media.pause();
  }

  for (const eventName of STATUS_EVENTS) {
    media.addEventListener(eventName, reportStatus, { signal: abortController.signal });
  }

  return {
    play() {
      shouldPlay = true;
      startPlayback().catch(() => {
        if (shouldPlay) reportStatus();
      });
    },
    pause,
    async seekTo(positionSec) {
      media.currentTime = positionSec;
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      output?.gain.setTargetAtTime(volume, output.context.currentTime, GAIN_SMOOTHING_SEC);
    },
    release() {
      if (abortController.signal.aborted) return;
      abortController.abort();
      pause();
      channel.source?.disconnect();
      output?.disconnect();
      media.removeAttribute("src");
      media.load();
      idleChannels.push(channel);
    },
  };
}
