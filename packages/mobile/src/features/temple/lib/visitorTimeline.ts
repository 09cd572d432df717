import type { VisitorRoute } from "../data/visitorRoutes";
import { lerp, smoothstep } from "./interpolation";
import { getDistance, getYawDifference, getYawTowards, type Point } from "./planGeometry";

export type Posture =
  | "stand"
  | "leftStride"
  | "rightStride"
  | "palms"
  | "halfBow"
  | "kneel"
  | "prostrate"
  | "sit";

type Keyframe = Point & { seconds: number; yaw: number; posture: Posture };

/** One loop of a route. The last keyframe equals the first, apart from its time. */
type VisitorTimeline = Keyframe[];

/** `blend` runs from 0 at `from` to 1 at `to`. */
type VisitorPose = Point & { yaw: number; from: Posture; to: Posture; blend: number };

type Movement = readonly [posture: Posture, seconds: number];

const STRIDE_METRES = 0.55;
const STRIDE_SECONDS = 0.68;
const TURN_SECONDS = 0.9;

const HALF_BOW: Movement[] = [
  ["palms", 1],
  ["halfBow", 1.3],
  ["halfBow", 0.6],
  ["palms", 1.3],
];
const FULL_BOW: Movement[] = [
  ["kneel", 1.5],
  ["prostrate", 1.3],
  ["prostrate", 1.6],
  ["kneel", 1.3],
  ["palms", 1.5],
  ["palms", 0.8],
];
const THREE_BOWS = [...HALF_BOW, ...FULL_BOW, ...FULL_BOW, ...FULL_BOW];

function listSittingMovements(seconds: number): Movement[] {
  return [
    ["kneel", 1.5],
    ["sit", 1.5],
    ["sit", seconds],
    ["kneel", 1.5],
    ["palms", 1.5],
  ];
}

const ACTIVITIES = {
  greet: [...HALF_BOW, ["palms", 14], ...HALF_BOW],
  prostrate: [...THREE_BOWS, ...listSittingMovements(30), ...THREE_BOWS],
  meditate: [...listSittingMovements(600), ...THREE_BOWS],
} satisfies Record<string, Movement[]>;

export function createVisitorTimeline(route: VisitorRoute): VisitorTimeline {
  const start = route[0]!;
  let last: Keyframe = {
    x: start.x,
    z: start.z,
    seconds: 0,
    yaw: getYawTowards(route[route.length - 1]!, start),
    posture: "stand",
  };
  const timeline = [last];

  function addKeyframe(
    { x, z }: Point,
    yaw: number,
    posture: Posture,
    durationSeconds: number,
  ): void {
    last = { x, z, seconds: last.seconds + durationSeconds, yaw, posture };
    timeline.push(last);
  }

  route.forEach((waypoint, index) => {
    const next = route[index + 1] ?? start;
    const heading = getYawTowards(waypoint, next);
    if (waypoint.stay) {
      const yaw = getYawTowards(waypoint, waypoint.stay.facing);
      addKeyframe(waypoint, yaw, "stand", TURN_SECONDS);
      for (const [posture, seconds] of ACTIVITIES[waypoint.stay.activity])
        addKeyframe(waypoint, yaw, posture, seconds);
      addKeyframe(waypoint, heading, "stand", 2 * TURN_SECONDS);
    }
    const strideCount = Math.ceil(getDistance(waypoint, next) / STRIDE_METRES);
    for (let stride = 1; stride <= strideCount; stride++) {
      const point = {
        x: lerp(waypoint.x, next.x, stride / strideCount),
        z: lerp(waypoint.z, next.z, stride / strideCount),
      };
      const nextStride = last.posture === "leftStride" ? "rightStride" : "leftStride";
      addKeyframe(
        point,
        heading,
        stride === strideCount && next.stay ? "stand" : nextStride,
        STRIDE_SECONDS,
      );
    }
  });
  return timeline;
}

export function getLoopSeconds(timeline: VisitorTimeline): number {
  return timeline[timeline.length - 1]!.seconds;
}

export function createVisitorPose(): VisitorPose {
  return { x: 0, z: 0, yaw: 0, from: "stand", to: "stand", blend: 0 };
}

/** Writes the pose at `elapsedSeconds` into `pose`. */
export function sampleTimeline(
  timeline: VisitorTimeline,
  elapsedSeconds: number,
  pose: VisitorPose,
): void {
  const seconds = elapsedSeconds % getLoopSeconds(timeline);
  let low = 0;
  let high = timeline.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (timeline[middle]!.seconds <= seconds) low = middle;
    else high = middle;
  }
  const from = timeline[low]!;
  const to = timeline[high]!;
  const fraction = (seconds - from.seconds) / (to.seconds - from.seconds);
  pose.x = lerp(from.x, to.x, fraction);
  pose.z = lerp(from.z, to.z, fraction);
  pose.blend = smoothstep(0, 1, fraction);
  pose.yaw = from.yaw + getYawDifference(from.yaw, to.yaw) * pose.blend;
  pose.from = from.posture;
  pose.to = to.posture;
}
