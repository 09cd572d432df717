import { type Obstacle, OBSTACLES } from "../../data/obstacles";
import { COURTYARD, FOREST } from "../../data/sitePlan";
import { lerp } from "../interpolation";
import { containsPoint, getDistance, getDistanceToRectangle, type Point } from "../planGeometry";

export const BODY_RADIUS = 0.3;

const MAX_CLEARANCE = 1;
const BUCKET_SIZE = 3;
const BUCKET_KEY_STRIDE = 1000;
const GRADIENT_STEP = 0.01;
const MAX_SUBSTEP = 0.1;
const MIN_TRACE_STEP = 0.04;

const buckets = new Map<number, Obstacle[]>();

function findBucketObstacles(column: number, row: number): Obstacle[] {
  const searchRadius = BUCKET_SIZE * Math.SQRT1_2 + MAX_CLEARANCE;
  return OBSTACLES.filter(
    (obstacle) =>
      getDistanceToRectangle(obstacle, column * BUCKET_SIZE, row * BUCKET_SIZE) <
      searchRadius + obstacle.radius,
  );
}

function getNearbyObstacles(x: number, z: number): Obstacle[] {
  const column = Math.round(x / BUCKET_SIZE);
  const row = Math.round(z / BUCKET_SIZE);
  const key = row * BUCKET_KEY_STRIDE + column;
  if (!buckets.has(key)) buckets.set(key, findBucketObstacles(column, row));
  return buckets.get(key)!;
}

/** The distance to the nearest obstacle, capped at MAX_CLEARANCE, or 0 outside the grounds. */
export function getClearance(x: number, z: number): number {
  if (!containsPoint(COURTYARD, x, z) && !containsPoint(FOREST, x, z)) return 0;
  const obstacles = getNearbyObstacles(x, z);
  let clearance = MAX_CLEARANCE;
  for (let index = 0; index < obstacles.length; index++) {
    const obstacle = obstacles[index]!;
    clearance = Math.min(clearance, getDistanceToRectangle(obstacle, x, z) - obstacle.radius);
  }
  return clearance;
}

export function isWalkable(x: number, z: number): boolean {
  return getClearance(x, z) >= BODY_RADIUS;
}

export function isSegmentWalkable(from: Point, to: Point): boolean {
  const length = getDistance(from, to);
  for (let travelled = MIN_TRACE_STEP; travelled < length;) {
    const fraction = travelled / length;
    const margin =
      getClearance(lerp(from.x, to.x, fraction), lerp(from.z, to.z, fraction)) - BODY_RADIUS;
    if (margin < 0) return false;
    travelled += Math.max(margin, MIN_TRACE_STEP);
  }
  return isWalkable(to.x, to.z);
}

/** Moves `position` to (x, z), pushed out of the nearest obstacle, unless that is also blocked. */
function slideTo(position: Point, x: number, z: number): void {
  const clearance = getClearance(x, z);
  if (clearance < BODY_RADIUS) {
    const pushScale = (BODY_RADIUS - clearance + 0.001) / GRADIENT_STEP;
    const pushX = (getClearance(x + GRADIENT_STEP, z) - clearance) * pushScale;
    const pushZ = (getClearance(x, z + GRADIENT_STEP) - clearance) * pushScale;
    x += pushX;
    z += pushZ;
    if (!isWalkable(x, z)) return;
  }
  position.x = x;
  position.z = z;
}

/** Displaces `position` in place, sliding along obstacles. */
export function moveWithSliding(position: Point, deltaX: number, deltaZ: number): void {
  const substepCount = Math.ceil(Math.sqrt(deltaX * deltaX + deltaZ * deltaZ) / MAX_SUBSTEP);
  for (let substep = 0; substep < substepCount; substep++) {
    slideTo(position, position.x + deltaX / substepCount, position.z + deltaZ / substepCount);
  }
}
