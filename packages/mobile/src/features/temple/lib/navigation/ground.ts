import { BRIDGE, FOREST, PLATFORMS, STAIRS, type Stairs } from "../../data/sitePlan";
import { lerp } from "../interpolation";
import { containsPoint } from "../planGeometry";

/** Steps are walked as a ramp, so the camera does not jolt. */
function getStairsHeight(stairs: Stairs, x: number, z: number): number {
  const offset =
    stairs.ascent === "north" ? (stairs.z - z) / stairs.depth : (stairs.x - x) / stairs.width;
  return lerp(stairs.baseLevel, stairs.level, 0.5 + offset);
}

export function getBridgeDeckHeight(z: number): number {
  return BRIDGE.rise * (1 - ((2 * (z - BRIDGE.z)) / BRIDGE.depth) ** 2);
}

/** The height of the walking surface. Runs every frame, so it loops by index and allocates nothing. */
export function getGroundHeight(x: number, z: number): number {
  for (let index = 0; index < STAIRS.length; index++) {
    if (containsPoint(STAIRS[index]!, x, z)) return getStairsHeight(STAIRS[index]!, x, z);
  }
  for (let index = 0; index < PLATFORMS.length; index++) {
    if (containsPoint(PLATFORMS[index]!, x, z)) return PLATFORMS[index]!.level;
  }
  return containsPoint(BRIDGE, x, z) ? getBridgeDeckHeight(z) : FOREST.level;
}
