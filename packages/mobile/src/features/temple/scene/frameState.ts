import type { CameraPose } from "../lib/navigation/cameraRig";
import type { Point } from "../lib/planGeometry";

/** Everything that a frame depends on. Keep one object and update it in place. */
export type FrameState = {
  camera: Readonly<CameraPose>;
  /** Drives water, smoke and visitors. */
  elapsedSeconds: number;
  /** Local time with a fraction: 18.5 is 18:30. */
  localHour: number;
  /** Fraction of the lunar month: 0 is new, 0.5 is full. */
  moonPhase: number;
  isFestival: boolean;
  hasResidents: boolean;
  /** Other people who are present. At most 12 are drawn. */
  liveVisitorCount: number;
  /** null while no incense burns. */
  secondsSinceIncenseLit: number | null;
  /** Where the current tap-to-walk route ends. */
  walkTarget: Point | undefined;
  /** -1 is drawn fully back, 0 hangs at rest, and 1 touches the bell. */
  bellLogSwing: number;
  /** Infinity before the first strike. */
  secondsSinceBellStrike: number;
  isMotionReduced: boolean;
};

export function createFrameState(camera: Readonly<CameraPose>): FrameState {
  return {
    camera,
    elapsedSeconds: 0,
    localHour: 12,
    moonPhase: 0.5,
    isFestival: false,
    hasResidents: true,
    liveVisitorCount: 0,
    secondsSinceIncenseLit: null,
    walkTarget: undefined,
    bellLogSwing: 0,
    secondsSinceBellStrike: Infinity,
    isMotionReduced: false,
  };
}
