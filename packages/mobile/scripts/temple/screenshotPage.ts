import { createTempleScene } from "../../src/features/temple/scene/createTempleScene";
import type { FrameState } from "../../src/features/temple/scene/frameState";

const canvas = document.createElement("canvas");
const scenePromise = createTempleScene(canvas.getContext("webgl2", { alpha: false })!);

/** Returns a PNG in base64. */
export async function renderPng(frame: FrameState, width: number, height: number): Promise<string> {
  const scene = await scenePromise;
  Object.assign(canvas, { width, height });
  scene.resize(width, height);
  scene.relight(frame);
  scene.render(frame);
  return canvas.toDataURL().split(",")[1]!;
}
