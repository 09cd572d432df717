import type { Point } from "../planGeometry";
import { getGroundHeight } from "./ground";

type Vector = Point & { y: number };

const STEP_METRES = 0.1;
const MAX_RANGE_METRES = 80;

/** The first point where the ray meets the walking surface. `direction` is a unit vector. */
export function intersectGround(origin: Vector, direction: Vector): Point | undefined {
  for (let range = STEP_METRES; range < MAX_RANGE_METRES; range += STEP_METRES) {
    const x = origin.x + direction.x * range;
    const z = origin.z + direction.z * range;
    if (origin.y + direction.y * range <= getGroundHeight(x, z)) return { x, z };
  }
  return undefined;
}
