import type { AdaptiveResolution } from "../lib/pacing/adaptiveResolution";
import { createFramePacer } from "../lib/pacing/framePacer";
import type { FrameState } from "../scene/frameState";
import type { TempleVisit } from "./templeVisit";

type FrameLoopOptions = {
  visit: TempleVisit;
  resolution: AdaptiveResolution;
  getBellLogSwing: () => number;
  /** Returns whether it baked new shadows. */
  relight: (frame: FrameState) => boolean;
  drawFrame: () => void;
  onPixelRatioChange: (pixelRatio: number) => void;
};

/** Changes whenever the camera or the bell's log moves. The weights keep axes from cancelling. */
function getMotionChecksum({ camera, bellLogSwing }: FrameState): number {
  return (
    camera.x +
    3 * camera.y +
    Math.PI * camera.z +
    7 * camera.yaw +
    Math.E * camera.pitch +
    bellLogSwing
  );
}

/** Steps the visit by real time on every display refresh, and returns a function that stops. */
export function startFrameLoop(options: FrameLoopOptions): () => void {
  const { visit, resolution, getBellLogSwing, relight, drawFrame, onPixelRatioChange } = options;
  let previousMs = performance.now();
  let previousChecksum = getMotionChecksum(visit.frame);
  let previousPixelRatio = 0;
  let hasDrawn = false;
  const pacer = createFramePacer(previousMs);

  function handleRefresh(): void {
    requestId = requestAnimationFrame(handleRefresh);
    const nowMs = performance.now();
    const deltaMs = nowMs - previousMs;
    if (hasDrawn) {
      pacer.recordFrame(previousMs, deltaMs);
      visit.setFramesFast(!pacer.areFramesSlow());
      if (!pacer.hasSettled(previousMs)) resolution.recordMovingFrame(deltaMs);
    }
    previousMs = nowMs;

    visit.step(deltaMs / 1000, getBellLogSwing());
    const checksum = getMotionChecksum(visit.frame);
    const hasMoved = checksum !== previousChecksum;
    if (hasMoved) pacer.recordMotion(nowMs);
    previousChecksum = checksum;

    const pixelRatio = resolution.getPixelRatio(pacer.hasSettled(nowMs));
    if (pixelRatio !== previousPixelRatio) onPixelRatioChange(pixelRatio);
    previousPixelRatio = pixelRatio;

    // A bake takes a whole refresh, so it waits for a still view, where a late frame does not show.
    const hasBaked = !hasMoved && relight(visit.frame);
    hasDrawn = !hasBaked && pacer.isFrameDue(nowMs);
    if (hasDrawn) drawFrame();
  }

  let requestId = requestAnimationFrame(handleRefresh);
  return () => cancelAnimationFrame(requestId);
}
