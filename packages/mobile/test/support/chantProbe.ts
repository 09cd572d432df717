import type { Page } from "@playwright/test";

type ProbedWindow = typeof window & {
  chantLog: { gains: number[]; streams: Set<HTMLMediaElement> };
};

function wrapAudioMethods(): void {
  const log: ProbedWindow["chantLog"] = { gains: [], streams: new Set() };
  (window as ProbedWindow).chantLog = log;
  const { setTargetAtTime } = AudioParam.prototype;
  const { play } = HTMLMediaElement.prototype;

  AudioParam.prototype.setTargetAtTime = function (...parameters) {
    log.gains.push(parameters[0]);
    return setTargetAtTime.apply(this, parameters);
  };
  HTMLMediaElement.prototype.play = function () {
    log.streams.add(this);
    return play.call(this);
  };
}

function readChantLog() {
  const { gains, streams } = (window as ProbedWindow).chantLog;
  const playingStreams = [...streams].filter(
    ({ paused, currentTime }) => !paused && currentTime > 0,
  );
  return { gains, elementCount: streams.size, playingUrls: playingStreams.map(({ src }) => src) };
}

/** Records streamed audio and its gain. Call before `openApp`. Returns a function that reads both. */
export async function installChantProbe(page: Page) {
  await page.addInitScript(wrapAudioMethods);
  return () => page.evaluate(readChantLog);
}
