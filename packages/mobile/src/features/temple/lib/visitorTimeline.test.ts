import { describe, expect, it } from "vitest";

import { CUSHIONS } from "../data/sitePlan";
import { LIVE_ROUTES, RESIDENT_ROUTES, type VisitorRoute } from "../data/visitorRoutes";
import { isWalkable } from "./navigation/collision";
import { getDistance } from "./planGeometry";
import {
  createVisitorPose,
  createVisitorTimeline,
  getLoopSeconds,
  sampleTimeline,
} from "./visitorTimeline";

const SAMPLE_SECONDS = 0.2;
const ROUTES = [...RESIDENT_ROUTES, ...LIVE_ROUTES];

/** Runs a little past the end, to include the wrap to the next loop. */
function sampleLoop(route: VisitorRoute) {
  const timeline = createVisitorTimeline(route);
  return Array.from({ length: getLoopSeconds(timeline) / SAMPLE_SECONDS + 10 }, (_, index) => {
    const pose = createVisitorPose();
    sampleTimeline(timeline, index * SAMPLE_SECONDS, pose);
    return pose;
  });
}

describe.each(ROUTES.map((route, index) => ({ index, poses: sampleLoop(route) })))(
  "visitor $index",
  ({ poses }) => {
    it("never passes through an obstacle", () => {
      expect(poses.find(({ x, z }) => !isWalkable(x, z))).toBeUndefined();
    });

    it("never jumps", () => {
      expect(
        poses.find((pose, index) => getDistance(pose, poses[index - 1] ?? pose) > 0.25),
      ).toBeUndefined();
    });
  },
);

it("a live visitor walks, bows fully and sits", () => {
  expect(sampleLoop(LIVE_ROUTES[0]!).map(({ to }) => to)).toEqual(
    expect.arrayContaining(["leftStride", "prostrate", "sit"]),
  );
});

it("no two visitors share a cushion", () => {
  const occupantCounts = CUSHIONS.map(
    (cushion) =>
      ROUTES.filter((route) => route.some((waypoint) => getDistance(waypoint, cushion) === 0))
        .length,
  );
  expect(Math.max(...occupantCounts)).toBe(1);
});
