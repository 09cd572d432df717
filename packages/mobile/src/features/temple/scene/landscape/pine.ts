import type { Tree } from "../../data/garden";
import type { Random } from "../../lib/createRandom";
import { lerp, smoothstep } from "../../lib/interpolation";
import { mixColors } from "../color";
import { addTube } from "../geometry/curvedSurfaces";
import {
  addScaled,
  FULL_TURN,
  getRadial,
  lerpVectors,
  normalize,
  sampleRange,
  UP,
  type Vector,
} from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface } from "../kit/surfaces";

/** A red pine is grey at the foot and turns copper towards the crown. */
const BARK = { foot: 0x756055, crown: 0xc87c54 };
const BRANCH = createSurface("bark", 0x96603f);
const BRANCH_COUNT = 7;
const TRUNK_SEGMENT_COUNT = 9;
const GOLDEN_ANGLE = 2.4;

/** A flat cloud of needles made of overlapping boughs. */
function addNeedleCloud(
  { sprites }: Builders,
  centre: Vector,
  radius: number,
  random: Random,
): void {
  const boughCount = 5;
  for (let bough = 0; bough < boughCount; bough++) {
    const outward = getRadial(bough * GOLDEN_ANGLE + random(0, 1));
    const reach = Math.sqrt(bough / (boughCount - 1));
    const width = radius * random(1.5, 2);
    sprites.addSprite({
      centre: addScaled(
        addScaled(centre, outward, reach * radius * 0.85),
        UP,
        radius * (0.42 - 0.36 * reach),
      ),
      width: bough % 2 ? width : -width,
      height: width / 2,
      pattern: "pineBough",
      color: mixColors(0xc4d8cc, 0xffffe8, random()),
      normal: normalize(addScaled(UP, outward, reach)),
      roll: random(-0.12, 0.12),
      sway: 0.04,
    });
  }
}

export function addPine(builders: Builders, tree: Tree, groundY: number, random: Random): void {
  const { height, lean } = tree;
  const crookDirection = getRadial(random(0, FULL_TURN));
  const crookFrequency = random(7, 10);
  const getTrunkPoint = (fraction: number): Vector => {
    const leanFraction = fraction ** 1.5;
    const crook =
      Math.sin(fraction * crookFrequency) * height * 0.045 * smoothstep(0, 0.4, fraction);
    return addScaled(
      [
        tree.x + lean.x * leanFraction,
        groundY - 0.2 + fraction * height * 0.94,
        tree.z + lean.z * leanFraction,
      ],
      crookDirection,
      crook,
    );
  };
  const radii = sampleRange(
    TRUNK_SEGMENT_COUNT,
    (fraction) => height * (fraction === 0 ? 0.036 : lerp(0.027, 0.007, fraction)),
  );
  addTube(
    builders.mesh,
    { path: sampleRange(TRUNK_SEGMENT_COUNT, getTrunkPoint), radii, sideCount: 6 },
    BRANCH,
    {
      repeat: [2, height / 1.5],
      getSurface: (fraction) =>
        createSurface("bark", mixColors(BARK.foot, BARK.crown, smoothstep(0, 0.45, fraction))),
    },
  );

  const firstAngle = random(0, FULL_TURN);
  for (let branch = 0; branch < BRANCH_COUNT; branch++) {
    const rank = branch / (BRANCH_COUNT - 1);
    const root = getTrunkPoint(lerp(0.56, 0.9, rank));
    const length = height * lerp(0.32, 0.16, rank) * random(0.8, 1.15);
    const tip = addScaled(
      addScaled(root, getRadial(firstAngle + branch * GOLDEN_ANGLE), length),
      UP,
      length * lerp(-0.12, 0.25, rank),
    );
    const elbow = addScaled(lerpVectors(root, tip, 0.4), [
      random(-0.3, 0.3),
      0.25,
      random(-0.3, 0.3),
    ]);
    const dip = addScaled(lerpVectors(root, tip, 0.75), UP, -0.1);
    addTube(
      builders.mesh,
      { path: [root, elbow, dip, tip], radii: [0.1, 0.07, 0.045, 0.02], sideCount: 3 },
      BRANCH,
    );
    addNeedleCloud(builders, tip, height * random(0.085, 0.11), random);
  }
  addNeedleCloud(builders, getTrunkPoint(1), height * 0.12, random);
}
