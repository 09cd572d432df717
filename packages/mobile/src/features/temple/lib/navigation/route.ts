import { clamp } from "@/lib/clamp";

import type { Viewpoint } from "../../data/places";
import { getDampingFraction, lerp } from "../interpolation";
import { getDistance, getYawDifference, getYawTowards, type Point } from "../planGeometry";
import { findPath } from "./findPath";

export const WALK_METRES_PER_SECOND = 3.2;
const FAST_METRES_PER_SECOND = 7;
const FAST_THRESHOLD_METRES = 40;
/** Travel from the Places list speeds up so that it takes about this long at most. */
const MAX_TRAVEL_SECONDS = 4;
const FINAL_TURN_SECONDS = 1.1;
const ACCELERATION_SECONDS = 0.7;
const BRAKING_SECONDS = 0.3;
const TURN_RATE = 3.5;
export const MAX_TURN_RADIANS_PER_SECOND = 2;
const ANGLE_TOLERANCE = 0.004;

export type Route = {
  waypoints: Point[];
  remainingMetres: number;
  metresPerSecond: number;
  elapsedSeconds: number;
  /** The facing to end on. Without it the route ends facing the way it went. */
  arrival?: Viewpoint;
};

export function planWalk(start: Point, target: Point): Route {
  const waypoints = findPath(start, target);
  const isDistant = getDistance(start, target) > FAST_THRESHOLD_METRES;
  return {
    waypoints,
    remainingMetres: waypoints.reduce(
      (sum, point, index) => sum + getDistance(waypoints[index - 1] ?? start, point),
      0,
    ),
    metresPerSecond: isDistant ? FAST_METRES_PER_SECOND : WALK_METRES_PER_SECOND,
    elapsedSeconds: 0,
  };
}

export function planTravel(start: Point, arrival: Viewpoint): Route {
  const route = planWalk(start, arrival);
  const metresPerSecond = Math.max(
    FAST_METRES_PER_SECOND,
    route.remainingMetres / MAX_TRAVEL_SECONDS,
  );
  return { ...route, metresPerSecond, arrival };
}

function advancePosition(route: Route, pose: Point, metres: number): void {
  route.remainingMetres -= metres;
  for (let next = route.waypoints[0]; next && metres > 0; next = route.waypoints[0]) {
    const distance = getDistance(pose, next);
    const isReached = distance <= metres;
    pose.x = isReached ? next.x : lerp(pose.x, next.x, metres / distance);
    pose.z = isReached ? next.z : lerp(pose.z, next.z, metres / distance);
    if (isReached) route.waypoints.shift();
    metres -= distance;
  }
}

/** Advances `pose` in place and returns whether the route is complete. */
export function followRoute(
  route: Route,
  pose: Viewpoint,
  deltaSeconds: number,
  canTurn: boolean,
): boolean {
  const remainingSeconds = route.remainingMetres / route.metresPerSecond;
  const braking = clamp(remainingSeconds / BRAKING_SECONDS, 0.2, 1);
  route.elapsedSeconds += deltaSeconds;
  const speedFraction = Math.min(route.elapsedSeconds / ACCELERATION_SECONDS, braking);
  advancePosition(route, pose, route.metresPerSecond * speedFraction * deltaSeconds);

  const next = route.waypoints[0];
  if (!canTurn) return !next;
  const turn = getDampingFraction(TURN_RATE, deltaSeconds);
  const maxYawStep = MAX_TURN_RADIANS_PER_SECOND * deltaSeconds;
  if (route.arrival && remainingSeconds < FINAL_TURN_SECONDS) {
    const yawDelta = getYawDifference(pose.yaw, route.arrival.yaw);
    const pitchDelta = route.arrival.pitch - pose.pitch;
    pose.yaw += clamp(yawDelta * turn, -maxYawStep, maxYawStep);
    pose.pitch += pitchDelta * turn;
    return !next && Math.abs(yawDelta) + Math.abs(pitchDelta) < ANGLE_TOLERANCE;
  }
  if (!next) return true;
  const headingDelta = getYawDifference(pose.yaw, getYawTowards(pose, next));
  pose.yaw += clamp(headingDelta * turn, -maxYawStep, maxYawStep);
  return false;
}
