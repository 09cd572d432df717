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

async function createTimers(isBaseline: boolean) {
  const world = await runInSlices(buildWorld());
  const gl = Object.assign(document.createElement("canvas"), SIZE).getContext("webgl2")!;
  const renderer = createRenderer(gl);
  renderer.shadowMap.enabled = isBaseline;
  if (isBaseline) applyStandardMaterials(world.scene);

  function measurePass(draw: () => void) {
    const start = performance.now();
    draw();
    // Reading a pixel waits until the pass has been drawn.
    gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
    const { calls, triangles } = renderer.info.render;
    return { milliseconds: performance.now() - start, calls, triangles };
  }

  return {
    measureBake: () => measurePass(() => world.relight(renderer, frame)),
    measureFrame: () =>
      measurePass(() => {
        world.update(frame);
        renderer.render(world.scene, camera);
      }),
  };
}

const timersPromise = Promise.all([createTimers(false), createTimers(true)]);

/** Bakes the shadows that every view then uses. */
export async function measureBake() {
  const [app, baseline] = await timersPromise;
  baseline.measureBake();
  // The first bake compiles shaders and uploads buffers.
  app.measureBake();
  return app.measureBake();
}

/** Alternates the app's frame with the baseline's, so that machine load affects both alike. */
export async function measureView(zone: ZoneId, sampleCount: number) {
  const [app, baseline] = await timersPromise;
  walker.jumpTo(zone);
  setCameraPose(camera, walker.camera);
  // The first pair compiles shaders and uploads buffers.
  return Array.from({ length: sampleCount + 1 }, () => ({
    app: app.measureFrame(),
    baseline: baseline.measureFrame(),
  })).slice(1);
}
