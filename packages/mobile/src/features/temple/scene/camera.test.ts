import { expect, it } from "vitest";

import { createWalker } from "../lib/navigation/createWalker";
import { getDistance } from "../lib/planGeometry";
import { createCamera, pickGround, setCameraAspect, setCameraPose } from "./camera";
import { Vector3 } from "./three";

function createGateCamera(aspect: number) {
  const camera = createCamera();
  setCameraAspect(camera, aspect);
  setCameraPose(camera, createWalker().camera);
  camera.updateMatrixWorld();
  return camera;
}

it.each([0.5, 1.4])("picks the ground that is drawn under a point, at aspect %d", (aspect) => {
  const camera = createGateCamera(aspect);
  const expected = new Vector3(1, 0, 30);
  const projected = expected.clone().project(camera);
  const picked = pickGround(camera, (projected.x + 1) / 2, (1 - projected.y) / 2);
  expect(getDistance(picked!, expected)).toBeLessThan(0.15);
});

it("picks nothing in the sky", () => {
  expect(pickGround(createGateCamera(0.5), 0.5, 0.1)).toBeUndefined();
});
