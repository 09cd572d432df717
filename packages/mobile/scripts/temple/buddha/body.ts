// The statue is about one unit tall and faces +z, so its right hand is at -x.
import { smoothstep } from "../../../src/features/temple/lib/interpolation";
import {
  blendFields,
  createEllipsoid,
  createLimb,
  type Field,
  mirrorField,
} from "./distanceFields";

const torso = blendFields(
  0.07,
  createEllipsoid([0, 0.51, -0.005], [0.172, 0.135, 0.108]),
  createEllipsoid([0, 0.32, -0.005], [0.14, 0.16, 0.1]),
  createEllipsoid([0, 0.1, -0.02], [0.19, 0.12, 0.135]),
);
const shoulders = mirrorField(createLimb([0.03, 0.6, -0.025, 0.052], [0.182, 0.55, -0.012, 0.062]));
/** Samdo: the three folds of a Buddha's neck. */
const neck = blendFields(
  0.004,
  ...[0.685, 0.66, 0.636].map((y, fold) =>
    createEllipsoid([0, y, -0.002], [0.072 + fold * 0.004, 0.036, 0.068 + fold * 0.004]),
  ),
);

const rightArm = createLimb(
  [-0.2, 0.535, -0.012, 0.064],
  [-0.256, 0.33, 0.015, 0.051],
  [-0.222, 0.19, 0.205, 0.027],
);
const leftArm = createLimb(
  [0.194, 0.525, -0.012, 0.058],
  [0.25, 0.32, 0.005, 0.05],
  [0.115, 0.205, 0.165, 0.033],
);
const sleeve = createEllipsoid([0.185, 0.29, 0], [0.065, 0.2, 0.07]);

const legs = blendFields(
  0.035,
  mirrorField(createLimb([0.1, 0.085, 0, 0.09], [0.32, 0.068, 0.14, 0.072])),
  createLimb(
    [-0.32, 0.068, 0.145, 0.07],
    [-0.16, 0.075, 0.205, 0.062],
    [0.04, 0.105, 0.235, 0.034],
  ),
  createLimb([0.32, 0.068, 0.145, 0.07], [0.15, 0.055, 0.21, 0.056], [-0.06, 0.035, 0.22, 0.036]),
  createEllipsoid([0, 0.07, 0.1], [0.24, 0.075, 0.12]),
);

const FINGER_OFFSETS = [-1.5, -0.5, 0.5, 1.5];

/** Bhumisparsha: the hand rests on the shin with its fingers pointing to the earth. */
const rightHand = blendFields(
  0.006,
  blendFields(
    0.02,
    ...[-0.24, -0.204].map((x) =>
      createLimb([-0.222, 0.19, 0.205, 0.021], [x, 0.142, 0.262, 0.014]),
    ),
  ),
  ...FINGER_OFFSETS.map((offset) => {
    const x = -0.222 + offset * 0.019;
    return createLimb(
      [x, 0.14, 0.264, 0.011],
      [x, 0.095, 0.285, 0.0098],
      [x, 0.036 + 0.008 * offset * offset, 0.289, 0.008],
    );
  }),
  createLimb(
    [-0.2, 0.17, 0.232, 0.014],
    [-0.172, 0.14, 0.26, 0.011],
    [-0.167, 0.108, 0.278, 0.009],
  ),
);

const leftHand = blendFields(
  0.006,
  blendFields(
    0.02,
    createLimb([0.12, 0.208, 0.16, 0.027], [0.075, 0.187, 0.185, 0.02]),
    createEllipsoid([0.035, 0.175, 0.192], [0.055, 0.017, 0.042]),
  ),
  ...FINGER_OFFSETS.map((offset) =>
    createLimb(
      [0, 0.172, 0.194 + offset * 0.019, 0.011],
      [-0.08 + 0.007 * offset * offset, 0.182 - 0.004 * offset, 0.194 + offset * 0.018, 0.009],
    ),
  ),
  createLimb([0.06, 0.192, 0.165, 0.013], [-0.005, 0.212, 0.165, 0.009]),
);

const rightFoot = blendFields(
  0.02,
  createLimb([0.03, 0.11, 0.238, 0.028], [0.09, 0.122, 0.226, 0.025]),
  createEllipsoid([0.15, 0.12, 0.21], [0.065, 0.02, 0.038]),
);

const ROBE = { thickness: 0.008, foldHeight: 0.006, foldSpacing: 0.058 };

function getFoldProfile(distance: number): number {
  const phase = (distance / ROBE.foldSpacing) % 1;
  return smoothstep(0, 0.7, phase) * smoothstep(1, 0.7, phase);
}

const trunk = blendFields(
  0.025,
  blendFields(0.04, torso, shoulders),
  blendFields(0.04, leftArm, sleeve),
);

/** The robe covers the left shoulder and leaves the right bare. Its folds follow its edge. */
const robedTrunk: Field = (x, y, z) => {
  const reach = Math.max(x + 0.18, 0);
  const edgeY = 0.4 + 3.3 * reach * reach;
  const belowEdge = (edgeY - y) / Math.hypot(1, 4.6 * reach);
  const cover = smoothstep(-0.003, 0.003, belowEdge);
  const border = smoothstep(0.028, 0.022, belowEdge);
  return (
    trunk(x, y, z) -
    cover *
      (ROBE.thickness * (0.5 + 0.6 * border) +
        ROBE.foldHeight * getFoldProfile(Math.max(belowEdge - 0.026, 0)))
  );
};

const robedLegs: Field = (x, y, z) => {
  const fromKnee = Math.hypot(Math.abs(x) - 0.4, 1.3 * (y - 0.17));
  return (
    legs(x, y, z) - ROBE.foldHeight * getFoldProfile(fromKnee) * smoothstep(0.37, 0.28, Math.abs(x))
  );
};

/** The hem spreads in a pleated fan between the ankles. */
const hemDisc = createEllipsoid([0, 0.004, 0.24], [0.13, 0.02, 0.095]);
const hem: Field = (x, y, z) => hemDisc(x, y, z) - 0.003 * Math.cos(14 * Math.atan2(x, z - 0.17));

export const BODY = blendFields(
  0.008,
  blendFields(0.02, robedTrunk, neck, rightArm, robedLegs),
  rightHand,
  leftHand,
  rightFoot,
  hem,
);
