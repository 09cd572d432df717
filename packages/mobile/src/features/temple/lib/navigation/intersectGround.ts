import { OCCLUDERS } from "../../data/obstacles";
import { getDistanceToRectangle, type Point } from "../planGeometry";
import { getGroundHeight } from "./ground";

type Vector = Point & { y: number };

const STEP_METRES = 0.1;
const MAX_RANGE_METRES = 80;

const OCCLUDER_HEIGHT = 4;
/** The ray stops this far before an occluder, so that the point is on the viewer's side of it. */
const OCCLUDER_MARGIN = 0.25;

function getOccluderHeight(x: number, z: number): number {
  return OCCLUDERS.some((occluder) => getDistanceToRectangle(occluder, x, z) < OCCLUDER_MARGIN)
    ? OCCLUDER_HEIGHT
    : 0;
}

/** Where the ray first meets the walking surface or a structure. `direction` is a unit vector. */
export function intersectGround(origin: Vector, direction: Vector): Point | undefined {
  for (let range = STEP_METRES; range < MAX_RANGE_METRES; range += STEP_METRES) {
    const x = origin.x + direction.x * range;
    const z = origin.z + direction.z * range;
    if (origin.y + direction.y * range <= getGroundHeight(x, z) + getOccluderHeight(x, z))
      return { x, z };
  }
  return undefined;
}
