import { runInSlices } from "@/lib/runInSlices";

import { countCompletedBlends } from "../lib/dayPhase";
import type { Point } from "../lib/planGeometry";
import { buildWorld, type World } from "./buildWorld";
import { createCamera, pickGround, setCameraAspect, setCameraPose } from "./camera";
import { createRenderer } from "./createRenderer";
import type { FrameState } from "./frameState";

export type TempleScene = {
  /** Takes the size of the drawing buffer. */
  resize(widthPixels: number, heightPixels: number): void;
  /**
   * Bakes the light and shadows if they are out of date, and returns whether it did. A bake costs
   * about as much as a frame, and must precede the first one.
   */
  relight(frame: FrameState): boolean;
  /** Draws one frame. On expo-gl the caller then calls `gl.endFrameEXP()`. */
  render(frame: FrameState): void;
  /** The ground under a point of the last frame, given as fractions from its top left corner. */
  pickGround(xFraction: number, yFraction: number): Point | undefined;
  dispose(): void;
};

// Android destroys the GL context whenever another screen covers the tabs, so the geometry outlives each scene.
let worldPromise: Promise<World> | undefined;

/** Builds the temple in slices, yielding to the event loop between them. */
export function loadWorld(): Promise<World> {
  worldPromise ??= runInSlices(buildWorld());
  return worldPromise;
}

export async function createTempleScene(gl: WebGL2RenderingContext): Promise<TempleScene> {
  const world = await loadWorld();
  const renderer = createRenderer(gl);
  const camera = createCamera();
  let baked: { blendCount: number; isFestival: boolean } | undefined;

  function resize(widthPixels: number, heightPixels: number): void {
    renderer.setSize(widthPixels, heightPixels, false);
    setCameraAspect(camera, widthPixels / heightPixels);
  }

  resize(gl.drawingBufferWidth, gl.drawingBufferHeight);
  return {
    resize,
    relight(frame) {
      const blendCount = countCompletedBlends(frame.localHour);
      if (baked?.blendCount === blendCount && baked.isFestival === frame.isFestival) return false;
      baked = { blendCount, isFestival: frame.isFestival };
      world.relight(renderer, frame);
      return true;
    },
    render(frame) {
      world.update(frame);
      setCameraPose(camera, frame.camera);
      renderer.render(world.scene, camera);
    },
    pickGround: (xFraction, yFraction) => pickGround(camera, xFraction, yFraction),
    dispose() {
      world.releaseGpuResources();
      renderer.dispose();
    },
  };
}
