import { clamp } from "@/lib/clamp";

import { BENCH_SEAT, type Viewpoint } from "../../data/places";
import { lerp, smoothstep } from "../interpolation";
import { getYawDifference } from "../planGeometry";
import { getGroundHeight } from "./ground";

/** There is no roll. Yaw 0 faces north and grows leftwards; pitch grows upwards. Radians. */
export type CameraPose = Viewpoint & { y: number };

export const EYE_HEIGHT = 1.62;
const SEATED_EYE_HEIGHT = 1.2;
const SETTLE_SECONDS = 1.6;
const BOW = { seconds: 2.4, drop: 0.4, pitch: 0.3 };

/** Derives the camera from the standing pose, blending in the bench seat and a bow. */
export function createCameraRig(standing: Viewpoint) {
  const camera: CameraPose = { ...standing, y: 0 };
  const seat = { ...BENCH_SEAT };
  let isSeated = false;
  let seatProgress = 0;
  let bowProgress = 1;

  function update(deltaSeconds: number): void {
    seatProgress = clamp(
      seatProgress + (isSeated ? deltaSeconds : -deltaSeconds) / SETTLE_SECONDS,
      0,
      1,
    );
    bowProgress = Math.min(bowProgress + deltaSeconds / BOW.seconds, 1);
    const seatBlend = smoothstep(0, 1, seatProgress);
    const bowDepth = (1 - Math.cos(2 * Math.PI * bowProgress)) / 2;
    camera.x = lerp(standing.x, seat.x, seatBlend);
    camera.z = lerp(standing.z, seat.z, seatBlend);
    camera.y =
      getGroundHeight(camera.x, camera.z) +
      lerp(EYE_HEIGHT, SEATED_EYE_HEIGHT, seatBlend) -
      BOW.drop * bowDepth;
    camera.yaw = standing.yaw + getYawDifference(standing.yaw, seat.yaw) * seatBlend;
    camera.pitch = lerp(standing.pitch, seat.pitch, seatBlend) - BOW.pitch * bowDepth;
  }

  update(0);
  return {
    camera,
    update,
    isSeated: () => isSeated,
    /** The pose that looking around turns. */
    getActivePose: () => (isSeated ? seat : standing),
    setSeated(shouldSit: boolean, isInstant = false): void {
      if (shouldSit && !isSeated) Object.assign(seat, BENCH_SEAT);
      isSeated = shouldSit;
      if (isInstant) seatProgress = Number(shouldSit);
      update(0);
    },
    startBow(): void {
      if (bowProgress === 1) bowProgress = 0;
    },
  };
}
