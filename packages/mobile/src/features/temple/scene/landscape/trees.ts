import { type Tree, TREES } from "../../data/garden";
import { getStreamZ, STREAM } from "../../data/sitePlan";
import { createRandom } from "../../lib/createRandom";
import { mixColors } from "../color";
import { FULL_TURN, GOLDEN_ANGLE_TURNS, normalize } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addBroadleaf } from "./broadleaf";
import { addPine } from "./pine";
import { getDistanceOutsideGrounds, getTerrainHeight } from "./terrain";

const FOREST_SCATTER = { attemptCount: 1150, innerRadius: 24, outerRadius: 100, centreZ: 4 };
const CLEARING_METRES = 6;
/** The road stays clear this far, where the treetops have dropped below eye level. */
const VALLEY_VIEW_METRES = 36;
const BROADLEAF_PROBABILITY = 0.42;
const BROADLEAF_COLORS = [0x5f8a4e, 0x4f7a50, 0x7d9a4c, 0x46704c, 0x6a9250, 0xd9a23e, 0xcf6a3a];

function addTree(builders: Builders, tree: Tree, seed: number): void {
  const addSpecies = tree.species === "pine" ? addPine : addBroadleaf;
  addSpecies(builders, tree, getTerrainHeight(tree.x, tree.z), createRandom(seed));
  builders.siteMap.paintArea("contactShade", tree, 1.6, 0.45);
}

export function addGardenTrees(builders: Builders): void {
  TREES.forEach((tree, index) => addTree(builders, tree, index));
}

/** The wooded slopes around the grounds, one sprite to a tree. */
export function addForest({ sprites }: Builders): void {
  const random = createRandom(11);
  const { attemptCount, innerRadius, outerRadius, centreZ } = FOREST_SCATTER;
  // Nearest first, so that the depth test rejects most of the trees behind.
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const radius = innerRadius + (outerRadius - innerRadius) * (attempt / attemptCount) ** 1.1;
    const angle = attempt * GOLDEN_ANGLE_TURNS * FULL_TURN + random(-0.05, 0.05);
    const x = Math.sin(angle) * radius;
    const z = centreZ + Math.cos(angle) * radius;
    const outside = getDistanceOutsideGrounds(x, z);
    const isOnRoad = z > 0 && outside < VALLEY_VIEW_METRES && Math.abs(x) < 3 + outside * 0.22;
    if (outside < CLEARING_METRES || isOnRoad || Math.abs(z - getStreamZ(x)) < STREAM.bankHalfWidth)
      continue;
    const isBroadleaf = random() < BROADLEAF_PROBABILITY;
    const height = isBroadleaf ? random(5, 7.5) : random(9, 13);
    sprites.addSprite({
      centre: [x, getTerrainHeight(x, z) + height * (isBroadleaf ? 0.36 : 0.45), z],
      width: height * (isBroadleaf ? 1.25 : 0.85) * (random() < 0.5 ? 1 : -1),
      height,
      pattern: isBroadleaf ? "leafMound" : "distantPine",
      color: isBroadleaf
        ? BROADLEAF_COLORS[Math.floor(random(0, BROADLEAF_COLORS.length))]!
        : mixColors(0xc0d4cc, 0xffffe8, random()),
      normal: normalize([random(-0.6, 0.6), 1, random(-0.6, 0.6)]),
    });
  }
}
