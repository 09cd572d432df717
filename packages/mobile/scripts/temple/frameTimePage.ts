import { runInSlices } from "@/lib/runInSlices";

import { createWalker } from "../../src/features/temple/lib/navigation/createWalker";
import { buildWorld } from "../../src/features/temple/scene/buildWorld";
import {
  createCamera,
  setCameraAspect,
  setCameraPose,
} from "../../src/features/temple/scene/camera";
import { createRenderer } from "../../src/features/temple/scene/createRenderer";
import type { ZoneId } from "../../src/lib/zones";
import { createBusiestFrame } from "../../test/support/templeLoad";
import { applyStandardMaterials } from "./standardMaterials";

const SIZE = { width: 390, height: 780 };

const walker = createWalker();
const frame = createBusiestFrame(walker.camera);
const camera = createCamera();
setCameraAspect(camera, SIZE.width / SIZE.height);

async function createFrameTimer(isBaseline: boolean) {
  const world = await runInSlices(buildWorld());
  const gl = Object.assign(document.createElement("canvas"), SIZE).getContext("webgl2")!;
  const renderer = createRenderer(gl);
  renderer.shadowMap.enabled = isBaseline;
  if (isBaseline) applyStandardMaterials(world.scene);

  return () => {
    const start = performance.now();
    world.update(frame);
    world.bakeShadows(renderer);
    renderer.render(world.scene, camera);
    // Reading a pixel waits until the frame has been drawn.
    gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
    const { calls, triangles } = renderer.info.render;
    return { milliseconds: performance.now() - start, calls, triangles };
  };
}

const timersPromise = Promise.all([createFrameTimer(false), createFrameTimer(true)]);

/** Alternates the app's frame with the baseline's, so that machine load affects both alike. */
export async function measureView(zone: ZoneId, sampleCount: number) {
  const [timeApp, timeBaseline] = await timersPromise;
  walker.jumpTo(zone);
  setCameraPose(camera, walker.camera);
  // The first pair compiles shaders and uploads buffers.
  return Array.from({ length: sampleCount + 1 }, () => ({
    app: timeApp(),
    baseline: timeBaseline(),
  })).slice(1);
}
