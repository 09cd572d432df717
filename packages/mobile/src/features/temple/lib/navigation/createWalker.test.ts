import { describe, expect, it } from "vitest";

import { ZONE_IDS, type ZoneId } from "@/lib/zones";

import { BENCH_SEAT, VIEWPOINTS } from "../../data/places";
import {
  BRIDGE,
  GATE,
  getStreamZ,
  HALL_DOOR,
  MAIN_HALL,
  PAGODA,
  STREAM,
} from "../../data/sitePlan";
import { createRandom } from "../createRandom";
import { containsPoint, getDistance, getYawDifference, type Point } from "../planGeometry";
import { EYE_HEIGHT } from "./cameraRig";
import { BODY_RADIUS, getClearance } from "./collision";
import { createWalker, type Walker } from "./createWalker";
import { MAX_TURN_RADIANS_PER_SECOND } from "./route";

const STEP_SECONDS = 1 / 30;

function createWalkerAt(zone: ZoneId): Walker {
  const walker = createWalker();
  walker.jumpTo(zone);
  return walker;
}

/** Returns the camera pose after each step. */
function simulateSteps(walker: Walker, seconds: number) {
  return Array.from({ length: Math.round(seconds / STEP_SECONDS) }, () => {
    walker.step(STEP_SECONDS);
    return { ...walker.camera };
  });
}

function isBlocked({ x, z }: Point): boolean {
  const isInStream =
    Math.abs(z - getStreamZ(x)) < STREAM.bankHalfWidth - 0.2 && !containsPoint(BRIDGE, x, z);
  return isInStream || getClearance(x, z) < BODY_RADIUS - 0.01;
}

describe("the way in", () => {
  it("starts at the gate", () => {
    expect(createWalker().getZone()).toBe("gate");
  });

  it("has the gate at least 40 m from the hall door", () => {
    expect(getDistance(GATE, HALL_DOOR)).toBeGreaterThanOrEqual(40);
  });

  it("starts at most 51 m from the hall door", () => {
    expect(createWalker().getDistanceToHallDoor()).toBeLessThanOrEqual(51);
  });

  it("climbs into the main hall when pushed straight forward", () => {
    const walker = createWalker();
    walker.setJoystick(0, 1);
    simulateSteps(walker, 30);
    expect(walker.getZone()).toBe("main-hall");
    expect(walker.camera.y).toBeCloseTo(MAIN_HALL.level + EYE_HEIGHT);
  });

  it("gets nearer to the hall door with every step", () => {
    const walker = createWalker();
    walker.setJoystick(0, 1);
    const distances = simulateSteps(walker, 15).map((pose) => getDistance(pose, HALL_DOOR));
    expect(
      distances.filter((distance, index) => distance >= (distances[index - 1] ?? Infinity)),
    ).toEqual([]);
  });
});

describe("the joystick", () => {
  it("slides along a wall that it meets at an angle", () => {
    const walker = createWalker();
    walker.setJoystick(0.5, -1);
    simulateSteps(walker, 2);
    const contact = { ...walker.camera };
    simulateSteps(walker, 1);
    expect(walker.camera.z).toBeCloseTo(contact.z);
    expect(walker.camera.x).toBeGreaterThan(contact.x + 1);
  });

  it("cancels a route", () => {
    const walker = createWalker();
    walker.travelTo("main-hall");
    walker.setJoystick(1, 0);
    walker.step(STEP_SECONDS);
    expect(walker.isFollowingRoute()).toBe(false);
  });
});

describe.each(ZONE_IDS)("from %s", (origin) => {
  function walkRandomly(walker: Walker) {
    const random = createRandom(ZONE_IDS.indexOf(origin));
    return Array.from({ length: 60 }).flatMap(() => {
      walker.setJoystick(0, 0);
      walker.rotateView(random(-3, 3), 0);
      if (random() < 0.25) walker.walkTo({ x: random(-40, 40), z: random(-40, 50) });
      else walker.setJoystick(random(-1, 1), 1);
      return simulateSteps(walker, random(1, 6));
    });
  }

  it("a jump lands inside the zone", () => {
    expect(createWalkerAt(origin).getZone()).toBe(origin);
  });

  it("a random walk stays out of walls and the stream, and inside the grounds", () => {
    expect(walkRandomly(createWalkerAt(origin)).filter(isBlocked)).toEqual([]);
  });

  it("a random walk never steps off a ledge", () => {
    const poses = walkRandomly(createWalkerAt(origin));
    expect(
      poses.filter((pose, index) => Math.abs(pose.y - (poses[index - 1] ?? pose).y) > 0.2),
    ).toEqual([]);
  });

  describe.each(ZONE_IDS)("travel to %s", (destination) => {
    const walker = createWalkerAt(origin);
    walker.travelTo(destination);
    const poses = simulateSteps(walker, 8);

    it("avoids every obstacle", () => {
      expect(poses.filter(isBlocked)).toEqual([]);
    });

    it("ends in the viewpoint's pose", () => {
      expect(walker.isFollowingRoute()).toBe(false);
      expect(getDistance(walker.camera, VIEWPOINTS[destination])).toBeCloseTo(0);
      expect(getYawDifference(walker.camera.yaw, VIEWPOINTS[destination].yaw)).toBeCloseTo(0);
    });
  });
});

describe("tap to walk", () => {
  function measureFirstSecond(targetMetres: number): number {
    const walker = createWalker();
    walker.walkTo({ x: 0, z: walker.camera.z - targetMetres });
    simulateSteps(walker, 1);
    return getDistance(VIEWPOINTS.gate, walker.camera);
  }

  it("is faster only beyond 40 m", () => {
    expect(measureFirstSecond(39)).toBeCloseTo(measureFirstSecond(10));
    expect(measureFirstSecond(41)).toBeGreaterThan(1.5 * measureFirstSecond(39));
  });

  it("stops beside a target that is inside a structure", () => {
    const walker = createWalkerAt("courtyard");
    walker.walkTo(PAGODA);
    simulateSteps(walker, 15);
    expect(isBlocked(walker.camera)).toBe(false);
    expect(getDistance(walker.camera, PAGODA)).toBeLessThan(PAGODA.width);
  });
});

describe("the camera", () => {
  it("settles lower on the bench", () => {
    const walker = createWalkerAt("bench");
    const standingHeight = walker.camera.y;
    walker.setSeated(true);
    simulateSteps(walker, 2);
    expect(getDistance(walker.camera, BENCH_SEAT)).toBeCloseTo(0);
    expect(walker.camera.y).toBeLessThan(standingHeight);
  });

  it("returns to its pose after a bow", () => {
    const walker = createWalkerAt("main-hall");
    const expected = { ...walker.camera };
    walker.startBow();
    const lowestHeight = Math.min(...simulateSteps(walker, 3).map(({ y }) => y));
    expect(lowestHeight).toBeLessThan(expected.y - 0.3);
    expect(walker.camera).toEqual(expected);
  });

  it("does not bob on level ground", () => {
    const walker = createWalker();
    walker.setJoystick(0, 1);
    expect(new Set(simulateSteps(walker, 3).map(({ y }) => y))).toEqual(new Set([EYE_HEIGHT]));
  });
});

it("limits the turn rate on a route that starts behind the camera", () => {
  const walker = createWalkerAt("main-hall");
  walker.travelTo("bench");
  const yaws = simulateSteps(walker, 10).map(({ yaw }) => yaw);
  const yawSteps = yaws.slice(1).map((yaw, index) => Math.abs(yaw - yaws[index]!));
  expect(Math.max(...yawSteps) / STEP_SECONDS).toBeCloseTo(MAX_TURN_RADIANS_PER_SECOND);
});
