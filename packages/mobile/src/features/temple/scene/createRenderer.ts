import { WebGLRenderer } from "./three";

/** Phones have no canvas, so three gets the few members that it uses. The view owns the real size. */
export function createRenderer(gl: WebGL2RenderingContext): WebGLRenderer {
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    addEventListener() {},
    removeEventListener() {},
  };
  const renderer = new WebGLRenderer({
    context: gl,
    canvas: canvas as unknown as HTMLCanvasElement,
  });
  // The scene graph is already in draw order, and sorting would allocate in every frame.
  renderer.sortObjects = false;
  return renderer;
}
