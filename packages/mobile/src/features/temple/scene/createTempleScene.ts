import { BoxGeometry, Color, Mesh, MeshNormalMaterial, Scene } from "three";

import { OBSTACLES } from "../data/obstacles";
import { FOREST, PLATFORMS } from "../data/sitePlan";
import { getGroundHeight } from "../lib/navigation/ground";
import type { Point } from "../lib/planGeometry";
import { createCamera, pickGround, setCameraAspect, setCameraPose } from "./camera";
import { createRenderer } from "./createRenderer";
import type { FrameState } from "./frameState";

export type TempleScene = {
  /** Takes the size of the drawing buffer. */
  resize(widthPixels: number, heightPixels: number): void;
  /** Draws one frame. On expo-gl the caller then calls `gl.endFrameEXP()`. */
  render(frame: FrameState): void;
  /** The ground under a point of the last frame, given as fractions from its top left corner. */
  pickGround(xFraction: number, yFraction: number): Point | undefined;
  dispose(): void;
};

/** Builds the temple in slices, yielding to the event loop between them. */
export async function createTempleScene(gl: WebGL2RenderingContext): Promise<TempleScene> {
  const renderer = createRenderer(gl);
  const camera = createCamera();
  const scene = new Scene();
  scene.background = new Color("#bcd6e0");
  const material = new MeshNormalMaterial();
  for (const { x, z, width, depth, level } of [FOREST, ...PLATFORMS]) {
    scene.add(new Mesh(new BoxGeometry(width, 2, depth).translate(x, level - 1, z), material));
  }
  for (const { x, z, width, depth } of OBSTACLES) {
    scene.add(
      new Mesh(
        new BoxGeometry(width + 0.3, 2, depth + 0.3).translate(x, getGroundHeight(x, z), z),
        material,
      ),
    );
  }

  function resize(widthPixels: number, heightPixels: number): void {
    renderer.setSize(widthPixels, heightPixels, false);
    setCameraAspect(camera, widthPixels / heightPixels);
  }

  resize(gl.drawingBufferWidth, gl.drawingBufferHeight);
  return {
    resize,
    render(frame) {
      setCameraPose(camera, frame.camera);
      renderer.render(scene, camera);
    },
    pickGround: (xFraction, yFraction) => pickGround(camera, xFraction, yFraction),
    dispose: () => renderer.dispose(),
  };
}
