import { WebGLRenderer } from "three";

/** Phones have no canvas, so three gets the few members that it uses. The view owns the real size. */
export function createRenderer(gl: WebGL2RenderingContext): WebGLRenderer {
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    addEventListener() {},
    removeEventListener() {},
  };
  return new WebGLRenderer({ context: gl, canvas: canvas as unknown as HTMLCanvasElement });
}
