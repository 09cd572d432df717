import type { Tree } from "../../data/garden";
import type { Random } from "../../lib/createRandom";
import { lerp } from "../../lib/interpolation";
import { mixColors } from "../color";
import { addTube } from "../geometry/curvedSurfaces";
import {
  addScaled,
  FULL_TURN,
  GOLDEN_ANGLE_TURNS,
  getRadial,
  lerpVectors,
  normalize,
  subtract,
  UP,
  type Vector,
} from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface } from "../kit/surfaces";

/** `spread` is the crown's radius as a fraction of the tree's height. */
export const BROADLEAF_SPECIES = {
  maple: { deepColor: 0xdc4830, brightColor: 0xff9444, spread: 0.42 },
  ginkgo: { deepColor: 0xe8b030, brightColor: 0xffe468, spread: 0.27 },
};
const BARK = createSurface("bark", 0x75655a);
const LIMB_COUNT = 7;
const SPRAYS_PER_LIMB = 8;

export function addBroadleaf(
  { mesh, sprites, siteMap }: Builders,
  tree: Tree,
  groundY: number,
  random: Random,
): void {
  const { height, lean } = tree;
  const { deepColor, brightColor, spread } =
    tree.species === "ginkgo" ? BROADLEAF_SPECIES.ginkgo : BROADLEAF_SPECIES.maple;
  const foot: Vector = [tree.x, groundY - 0.1, tree.z];
  const fork: Vector = [tree.x + lean.x * 0.25, groundY + height * 0.28, tree.z + lean.z * 0.25];
  const trunkRadius = height * 0.024;
  addTube(
    mesh,
    {
      path: [foot, addScaled(foot, UP, height * 0.1), fork],
      radii: [trunkRadius * 1.5, trunkRadius, trunkRadius * 0.9],
      sideCount: 6,
    },
    BARK,
    { repeat: [1, 2] },
  );

  for (let limb = 0; limb < LIMB_COUNT; limb++) {
    const rank = limb / (LIMB_COUNT - 1);
    const outward = getRadial(limb * GOLDEN_ANGLE_TURNS * FULL_TURN + tree.x);
    const tip = addScaled(
      [tree.x + lean.x, groundY + height * lerp(0.52, 0.9, rank), tree.z + lean.z],
      outward,
      height * spread * 0.8 * (1 - rank ** 3),
    );
    const elbow = addScaled(lerpVectors(fork, tip, 0.45), UP, height * 0.06);
    addTube(
      mesh,
      {
        path: [addScaled(fork, UP, -0.15), elbow, tip],
        radii: [trunkRadius * 0.7, trunkRadius * 0.36, trunkRadius * 0.1],
        sideCount: 3,
      },
      BARK,
    );
    for (let spray = 0; spray < SPRAYS_PER_LIMB; spray++) {
      const offset: Vector = [random(-1, 1), random(-0.5, 0.5), random(-1, 1)];
      const centre = addScaled(tip, offset, height * 0.14);
      const size = height * random(0.22, 0.3);
      sprites.addSprite({
        centre,
        width: spray % 2 ? size : -size,
        height: size * 0.8,
        pattern: "leaves",
        color: mixColors(
          deepColor,
          brightColor,
          0.3 * rank + 0.5 * (offset[1] + 0.5) + random(0, 0.2),
        ),
        normal: normalize(subtract(centre, fork)),
        roll: random(-0.4, 0.4),
        sway: 0.05,
      });
    }
  }
  siteMap.paintArea(
    "leafLitter",
    { x: tree.x + lean.x, z: tree.z + lean.z },
    height * spread * 2.2,
    0.9,
  );
}
