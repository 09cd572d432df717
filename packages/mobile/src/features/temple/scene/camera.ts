import type { CameraPose } from "../lib/navigation/cameraRig";
import { intersectGround } from "../lib/navigation/intersectGround";
import type { Point } from "../lib/planGeometry";
import { MathUtils, PerspectiveCamera, Vector3 } from "./three";

const HORIZONTAL_FOV_DEGREES = 47;
const VERTICAL_FOV_DEGREES = { minimum: 65, maximum: 84 };
const NEAR_METRES = 0.2;
const FAR_METRES = 600;

export function createCamera(): PerspectiveCamera {
  const camera = new PerspectiveCamera(VERTICAL_FOV_DEGREES.minimum, 1, NEAR_METRES, FAR_METRES);
  camera.rotation.order = "YXZ";
  return camera;
}

/** Holds the horizontal field of view in portrait, so each viewpoint frames its subject. */
export function setCameraAspect(camera: PerspectiveCamera, aspect: number): void {
  const halfWidth = Math.tan(MathUtils.degToRad(HORIZONTAL_FOV_DEGREES / 2));
  const verticalDegrees = 2 * MathUtils.radToDeg(Math.atan(halfWidth / aspect));
  camera.fov = MathUtils.clamp(
    verticalDegrees,
    VERTICAL_FOV_DEGREES.minimum,
    VERTICAL_FOV_DEGREES.maximum,
  );
  camera.aspect = aspect;
  camera.updateProjectionMatrix();
}

export function setCameraPose(camera: PerspectiveCamera, pose: Readonly<CameraPose>): void {
  camera.position.set(pose.x, pose.y, pose.z);
  camera.rotation.set(pose.pitch, pose.yaw, 0);
}

export function pickGround(
  camera: PerspectiveCamera,
  xFraction: number,
  yFraction: number,
): Point | undefined {
  camera.updateMatrixWorld();
  const direction = new Vector3(2 * xFraction - 1, 1 - 2 * yFraction, 0.5)
    .unproject(camera)
    .sub(camera.position)
    .normalize();
  return intersectGround(camera.position, direction);
}
