import { BRIDGE, COURTYARD, FOREST, getStreamZ, STREAM } from "../../data/sitePlan";
import { lerp, smoothstep } from "../../lib/interpolation";
import { getDistanceToRectangle, getEdges } from "../../lib/planGeometry";
import { addGrid } from "../geometry/curvedSurfaces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { sampleRange, type Vector } from "../geometry/vector";
import { createSurface } from "../kit/surfaces";

const RETAINING_WALL_Z = getEdges(COURTYARD).south;
const BED = { halfWidth: 1.5, level: STREAM.waterLevel - 0.3 };
const WATER_HALF_WIDTH = 2.3;

/** Grid lines: close together in the grounds, and along the wall and the stream's banks. */
const COLUMN_XS = [
  -110,
  -88,
  -70,
  -57,
  -47,
  -39,
  -33,
  ...sampleRange(22, (fraction) => lerp(-28, 27, fraction)),
  32,
  38,
  46,
  56,
  70,
  88,
  110,
];
const ROW_ZS = [
  -110,
  -90,
  -74,
  -61,
  -51,
  -43,
  -36,
  -31,
  -28,
  -18,
  -8,
  2,
  RETAINING_WALL_Z - 0.1,
  RETAINING_WALL_Z + 0.1,
  13,
  ...[-3.3, -2.8, -2.2, -1.5, 1.5, 2.2, 2.8, 3.3].map((offset) => BRIDGE.z + offset),
  26,
  30,
  35,
  40,
  44,
  49,
  56,
  66,
  80,
  110,
];

export function getDistanceOutsideGrounds(x: number, z: number): number {
  return Math.min(getDistanceToRectangle(COURTYARD, x, z), getDistanceToRectangle(FOREST, x, z));
}

/** The grounds sit in a bowl: slopes rise behind and beside them, and fall away to the south. */
export function getTerrainHeight(x: number, z: number): number {
  const outside = getDistanceOutsideGrounds(x, z);
  const streamDistance = Math.abs(z - getStreamZ(x));
  const level = lerp(
    COURTYARD.level,
    FOREST.level,
    smoothstep(-0.1 - outside, 0.1, z - RETAINING_WALL_Z),
  );
  const undulation = 1 + 0.3 * Math.sin(x * 0.075 + 2.4) + 0.15 * Math.sin(z * 0.11 + x * 0.05);
  const gradient = lerp(0.3, -0.3, smoothstep(22, 58, z - Math.abs(x) * 0.25));
  const slope =
    Math.max(outside - 2, 0) * gradient * undulation * smoothstep(2, 34, streamDistance);
  return lerp(
    BED.level,
    level + slope,
    smoothstep(BED.halfWidth, STREAM.bankHalfWidth, streamDistance),
  );
}

export function addTerrain(mesh: MeshBuilder): void {
  const rows = [...ROW_ZS].reverse().map((rowZ) =>
    COLUMN_XS.map((x): Vector => {
      const followsStream = Math.abs(rowZ - BRIDGE.z) < STREAM.bankHalfWidth + 1;
      const z = followsStream ? rowZ - BRIDGE.z + getStreamZ(x) : rowZ;
      return [x, getTerrainHeight(x, z), z];
    }),
  );
  addGrid(mesh, rows, createSurface("groundGrain"));
}

/** The v coordinate runs from 0 at the south bank to 1 at the north. */
export function addStreamSurface(mesh: MeshBuilder): void {
  const rows = [1, -1].map((side) =>
    COLUMN_XS.map((x): Vector => [x, STREAM.waterLevel, getStreamZ(x) + side * WATER_HALF_WIDTH]),
  );
  addGrid(mesh, rows, createSurface("plain"));
}
