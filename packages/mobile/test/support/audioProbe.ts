import type { Page } from "@playwright/test";

type AudioProbe = {
  /** Each scheduled buffer, with its start on the audio clock. */
  clips: { startSec: number; durationSec: number }[];
  /** The highest sample that has reached the speakers. */
  peakLevel: number;
  /** Whether a bell that came due now would be heard. */
  hasAudibleOutput: boolean;
};

type ProbedWindow = typeof window & { audioProbe: AudioProbe };

/** Observes the page's real Web Audio output. Call before `openApp`. */
export async function installAudioProbe(page: Page): Promise<() => Promise<AudioProbe>> {
  await page.addInitScript(() => {
    const outputs = new Set<GainNode>();
    const probe: AudioProbe = {
      clips: [],
      peakLevel: 0,
      get hasAudibleOutput() {
        return [...outputs].some(({ gain }) => gain.value > 0);
      },
    };
    (window as ProbedWindow).audioProbe = probe;

    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (whenSec = 0, offsetSec) {
      probe.clips.push({ startSec: whenSec, durationSec: Math.round(this.buffer?.duration ?? 0) });
      start.call(this, whenSec, offsetSec);
    };

    const connect: (destination: AudioNode) => AudioNode = AudioNode.prototype.connect;
    GainNode.prototype.connect = function (this: GainNode, destination: AudioNode) {
      const analyser = new AnalyserNode(this.context, { fftSize: 16_384 });
      const samples = new Float32Array(analyser.fftSize);
      outputs.add(this);
      connect.call(this, analyser);
      setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        probe.peakLevel = Math.max(probe.peakLevel, ...samples);
      }, 200);
      return connect.call(this, destination);
    } as AudioNode["connect"];

    const disconnect: () => void = AudioNode.prototype.disconnect;
    GainNode.prototype.disconnect = function (this: GainNode) {
      outputs.delete(this);
      disconnect.call(this);
    };
  });
  return () => page.evaluate(() => (window as ProbedWindow).audioProbe);
}
