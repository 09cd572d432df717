import { type Footpath, MAIN_PATH, SIDE_PATHS, SWEPT_AREAS } from "../../data/garden";
import { BRIDGE } from "../../data/sitePlan";
import { createRandom, type Random } from "../../lib/createRandom";
import { lerp } from "../../lib/interpolation";
import {
  containsPoint,
  expandRectangle,
  getDistance,
  offsetPoint,
  type Point,
} from "../../lib/planGeometry";
import { mixColors } from "../color";
import { addFace } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { FULL_TURN, getCellCentres, sampleRange, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface } from "../kit/surfaces";
import { getTerrainHeight } from "./terrain";

const STONE_SPACING = 0.72;
const FLAGGED_WIDTH = 2.1;
const STONE_BED = createSurface("granite", 0x958a6c, { tileSize: 1.5, isFloor: true });

function samplePath({ points }: Footpath): Point[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index]!;
    const stoneCount = Math.round(getDistance(start, end) / STONE_SPACING);
    return sampleRange(stoneCount, (fraction) => ({
      x: lerp(start.x, end.x, fraction),
      z: lerp(start.z, end.z, fraction),
    })).slice(1);
  });
}

/** A rounded slab on a slightly larger dark one, which reads as its edge. */
function addFlagstone(mesh: MeshBuilder, centre: Point, width: number, random: Random): void {
  const rotation = random();
  const outline = sampleRange(7, (turn) => {
    const angle = (turn + rotation) * FULL_TURN;
    const getOutlineOffset = (component: number) =>
      Math.sign(component) * Math.abs(component) ** 0.5 * random(0.43, 0.5);
    return {
      x: getOutlineOffset(Math.sin(angle)) * width,
      z: getOutlineOffset(Math.cos(angle)) * STONE_SPACING,
    };
  }).slice(1);
  const y = getTerrainHeight(centre.x, centre.z);
  const getCorners = (scale: number, lift: number) =>
    outline.map(({ x, z }): Vector => [centre.x + x * scale, y + lift, centre.z + z * scale]);
  addFace(mesh, getCorners(1.05, 0.012), STONE_BED);
  addFace(mesh, getCorners(0.98, 0.026), {
    ...STONE_BED,
    color: mixColors(0xaeaca2, 0xd6ccb8, random()),
  });
}

export function addPaths({ mesh, siteMap }: Builders): void {
  const random = createRandom(17);
  for (const area of SWEPT_AREAS) siteMap.paintArea("bareEarth", area, 2, 1);
  for (const path of [MAIN_PATH, ...Object.values(SIDE_PATHS)]) {
    samplePath(path).forEach((point, index) => {
      if (containsPoint(expandRectangle(BRIDGE, 0.2), point.x, point.z)) return;
      siteMap.paintArea("bareEarth", point, path.width * 0.95, 1.1 / path.width);
      const stoneCount = path === MAIN_PATH ? 2 + (index % 2) : 1;
      const rowWidth = path === MAIN_PATH ? FLAGGED_WIDTH : STONE_SPACING;
      const shift = random(-0.1, 0.1);
      for (const x of getCellCentres(rowWidth, stoneCount))
        addFlagstone(mesh, offsetPoint(point, x + shift, 0), rowWidth / stoneCount, random);
    });
  }
}
