import type { Posture } from "../../lib/visitorTimeline";
import { addScaled, type Vector } from "../geometry/vector";

/** The joints of the limbs on the +x side. The figure faces +z. */
type Limbs = Record<"elbow" | "wrist" | "fingertip" | "knee" | "ankle" | "toe", Vector>;

export type Skeleton = Limbs &
  Record<"hem" | "hip" | "neck" | "crown", Vector> & {
    /** How far the +x foot is ahead. The other foot and the arms swing to match. */
    stride: number;
    /** The base of the lantern, which is carried or set down. */
    lantern: Vector;
  };

const RESTING_LANTERN: Vector = [0.5, 0, 0.25];

const STAND: Skeleton = {
  hem: [0, 0.22, 0],
  hip: [0, 0.88, 0],
  neck: [0, 1.41, 0],
  crown: [0, 1.67, 0.02],
  elbow: [0.24, 1.08, 0],
  wrist: [0.07, 0.99, 0.18],
  fingertip: [-0.03, 0.98, 0.2],
  knee: [0.09, 0.46, 0.01],
  ankle: [0.09, 0.08, 0],
  toe: [0.1, 0.03, 0.17],
  lantern: [0, 0.68, 0.26],
  stride: 0,
};

const PALMS: Skeleton = {
  ...STAND,
  crown: [0, 1.66, 0.05],
  elbow: [0.24, 1.1, 0.06],
  wrist: [0.04, 1.18, 0.22],
  fingertip: [0.01, 1.32, 0.27],
  lantern: RESTING_LANTERN,
};

const KNEEL: Skeleton = {
  hem: [0, 0.06, -0.2],
  hip: [0, 0.28, -0.2],
  neck: [0, 0.8, -0.1],
  crown: [0, 1.05, -0.03],
  elbow: [0.24, 0.5, -0.04],
  wrist: [0.04, 0.57, 0.12],
  fingertip: [0.01, 0.71, 0.18],
  knee: [0.11, 0.1, 0.16],
  ankle: [0.08, 0.06, -0.3],
  toe: [0.05, 0.03, -0.46],
  lantern: RESTING_LANTERN,
  stride: 0,
};

export const SKELETONS: Record<Posture, Skeleton> = {
  stand: STAND,
  leftStride: { ...STAND, stride: 0.24 },
  rightStride: { ...STAND, stride: -0.24 },
  palms: PALMS,
  halfBow: {
    ...PALMS,
    hip: [0, 0.88, -0.08],
    neck: [0, 1.28, 0.27],
    crown: [0, 1.43, 0.48],
    elbow: [0.24, 0.98, 0.2],
    wrist: [0.04, 0.98, 0.38],
    fingertip: [0.01, 1.07, 0.5],
  },
  kneel: KNEEL,
  prostrate: {
    ...KNEEL,
    hem: [0, 0.1, -0.32],
    hip: [0, 0.33, -0.2],
    neck: [0, 0.22, 0.34],
    crown: [0, 0.1, 0.57],
    elbow: [0.25, 0.08, 0.32],
    wrist: [0.17, 0.06, 0.57],
    fingertip: [0.16, 0.08, 0.71],
  },
  sit: {
    hem: [0, 0, -0.08],
    hip: [0, 0.16, -0.08],
    neck: [0, 0.69, -0.06],
    crown: [0, 0.95, -0.02],
    elbow: [0.26, 0.36, -0.02],
    wrist: [0.08, 0.23, 0.16],
    fingertip: [-0.03, 0.22, 0.19],
    knee: [0.35, 0.1, 0.18],
    ankle: [0.02, 0.07, 0.24],
    toe: [-0.12, 0.1, 0.22],
    lantern: RESTING_LANTERN,
    stride: 0,
  },
};

/** `side` is 1 for the +x limbs and -1 for their mirror image. */
export function getLimbs(skeleton: Skeleton, side: number): Limbs {
  const getJoint = (joint: Vector, swing: number) =>
    addScaled([side * joint[0], joint[1], joint[2]], [0, 0, side * skeleton.stride], swing);
  return {
    elbow: getJoint(skeleton.elbow, -0.1),
    wrist: getJoint(skeleton.wrist, 0),
    fingertip: getJoint(skeleton.fingertip, 0),
    knee: getJoint(skeleton.knee, 0.2),
    ankle: getJoint(skeleton.ankle, 1),
    toe: getJoint(skeleton.toe, 1),
  };
}
