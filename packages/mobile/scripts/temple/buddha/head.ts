import { smoothstep } from "../../../src/features/temple/lib/interpolation";
import { STATUE_TO_HEAD } from "../../../src/features/temple/scene/structures/buddhaHead";
import { Vector3 } from "../../../src/features/temple/scene/three";
import {
  blendFields,
  carveField,
  createEllipsoid,
  createLimb,
  type Field,
  mirrorField,
} from "./distanceFields";

const skull = createEllipsoid([0, 0.85, 0], [0.093, 0.1, 0.099]);
const jaw = createEllipsoid([0, 0.78, 0.014], [0.083, 0.074, 0.082]);
const chin = createEllipsoid([0, 0.726, 0.066], [0.026, 0.016, 0.018]);
const face = blendFields(0.014, blendFields(0.026, skull, jaw), chin);

const BROW = { centreX: 0.041, halfWidth: 0.031, endY: 0.832, arch: 0.011, depth: 0.0055 };

/** Each eye lies in a shallow hollow under an arched brow that runs into the nose. */
const faceWithBrows: Field = (x, y, z) => {
  const across = (Math.abs(x) - BROW.centreX) / BROW.halfWidth;
  const belowBrow = BROW.endY + BROW.arch * (1 - across * across) - y;
  const hollow =
    smoothstep(-0.004, 0.012, belowBrow) *
    smoothstep(0.06, 0.018, belowBrow) *
    smoothstep(1.5, 0.7, Math.abs(across));
  return face(x, y, z) + (z > 0 ? BROW.depth * hollow : 0);
};

const eyelids = mirrorField(createEllipsoid([0.037, 0.814, 0.074], [0.024, 0.013, 0.015]));
const nose = blendFields(
  0.008,
  createLimb([0, 0.832, 0.093, 0.007], [0, 0.78, 0.106, 0.0095]),
  mirrorField(createEllipsoid([0.012, 0.776, 0.098], [0.009, 0.0075, 0.009])),
);
const lips = blendFields(
  0.002,
  mirrorField(createLimb([0.004, 0.7505, 0.089, 0.0055], [0.022, 0.75, 0.085, 0.003])),
  createEllipsoid([0, 0.7415, 0.086], [0.016, 0.0055, 0.008]),
);
const ears = mirrorField(
  carveField(
    0.005,
    blendFields(
      0.012,
      createEllipsoid([0.1, 0.818, 0.004], [0.014, 0.034, 0.018]),
      createLimb([0.096, 0.79, 0.008, 0.01], [0.087, 0.73, 0.014, 0.0125]),
    ),
    createLimb(
      [0.109, 0.826, 0.018, 0.008],
      [0.105, 0.79, 0.019, 0.003],
      [0.094, 0.744, 0.025, 0.004],
    ),
  ),
);

const head = blendFields(0.007, blendFields(0.009, faceWithBrows, nose), eyelids, lips, ears);
const headPoint = new Vector3();

export const HEAD: Field = (x, y, z) => {
  headPoint.set(x, y, z).applyMatrix4(STATUE_TO_HEAD);
  return head(headPoint.x, headPoint.y, headPoint.z);
};
