import { clamp } from "@/lib/clamp";
import type { ZoneId } from "@/lib/zones";

import { VIEWPOINTS } from "../../data/places";
import { HALL_DOOR } from "../../data/sitePlan";
import { getDistance, type Point } from "../planGeometry";
import { type CameraPose, createCameraRig } from "./cameraRig";
import { moveWithSliding } from "./collision";
import { followRoute, planTravel, planWalk, type Route, WALK_METRES_PER_SECOND } from "./route";
import { getZoneAt } from "./zoneLookup";

const MAX_PITCH = 1.1;
/** A longer gap between frames is a stall, and must not move the user across the grounds. */
const MAX_STEP_SECONDS = 0.5;

export type Walker = {
  /** One object, updated in place. */
  readonly camera: Readonly<CameraPose>;
  /** Each axis is -1 to 1 and holds until the next call. Any deflection cancels a route or sitting. */
  setJoystick(right: number, forward: number): void;
  /** Positive values turn left and look up. */
  rotateView(yawRadians: number, pitchRadians: number): void;
  /** Walks round obstacles to `target`, or as near as possible. */
  walkTo(target: Point): void;
  /** Walks to the place's viewpoint and turns to face it. */
  travelTo(zone: ZoneId): void;
  /** Moves to the place's viewpoint immediately, without a `step`. */
  jumpTo(zone: ZoneId): void;
  /** Sits on the bench or stands up. With `isInstant` it needs no `step`. */
  setSeated(isSeated: boolean, isInstant?: boolean): void;
  /** Dips the camera once. Ignored while a bow is in progress. */
  startBow(): void;
  step(deltaSeconds: number): void;
  getZone(): ZoneId;
  getDistanceToHallDoor(): number;
  isSeated(): boolean;
  isFollowingRoute(): boolean;
  /** The end of a route that `walkTo` started, until it is reached or cancelled. */
  getWalkTarget(): Point | undefined;
};

export function createWalker(): Walker {
  const pose = { ...VIEWPOINTS.gate };
  const rig = createCameraRig(pose);
  const joystick = { right: 0, forward: 0 };
  let route: Route | undefined;
  let canRouteTurn = true;

  function startRoute(nextRoute: Route): void {
    rig.setSeated(false);
    route = nextRoute;
    canRouteTurn = true;
  }

  function applyJoystick(deltaSeconds: number): void {
    const { right, forward } = joystick;
    const deflection = Math.sqrt(right * right + forward * forward);
    if (deflection === 0) return;
    route = undefined;
    if (rig.isSeated()) rig.setSeated(false);
    const metres = (WALK_METRES_PER_SECOND * deltaSeconds) / Math.max(deflection, 1);
    const sine = Math.sin(pose.yaw) * metres;
    const cosine = Math.cos(pose.yaw) * metres;
    moveWithSliding(pose, right * cosine - forward * sine, -right * sine - forward * cosine);
  }

  return {
    camera: rig.camera,
    setJoystick(right, forward) {
      joystick.right = right;
      joystick.forward = forward;
    },
    rotateView(yawRadians, pitchRadians) {
      const activePose = rig.getActivePose();
      activePose.yaw += yawRadians;
      activePose.pitch = clamp(activePose.pitch + pitchRadians, -MAX_PITCH, MAX_PITCH);
      canRouteTurn = false;
    },
    walkTo: (target) => startRoute(planWalk(pose, target)),
    travelTo: (zone) => startRoute(planTravel(pose, VIEWPOINTS[zone])),
    jumpTo(zone) {
      route = undefined;
      Object.assign(pose, VIEWPOINTS[zone]);
      rig.setSeated(false, true);
    },
    setSeated(isSeated, isInstant) {
      route = undefined;
      rig.setSeated(isSeated, isInstant);
    },
    startBow: rig.startBow,
    step(deltaSeconds) {
      const stepSeconds = clamp(deltaSeconds, 0, MAX_STEP_SECONDS);
      applyJoystick(stepSeconds);
      if (route && followRoute(route, pose, stepSeconds, canRouteTurn)) route = undefined;
      rig.update(stepSeconds);
    },
    getZone: () => getZoneAt(rig.camera),
    getDistanceToHallDoor: () => getDistance(rig.camera, HALL_DOOR),
    isSeated: rig.isSeated,
    isFollowingRoute: () => route !== undefined,
    getWalkTarget: () => (route?.arrival ? undefined : route?.waypoints.at(-1)),
  };
}
