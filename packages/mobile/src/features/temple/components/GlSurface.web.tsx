import { useEffect, useRef } from "react";

import type { GlSurfaceProps } from "./glSurfaceProps";

const CANVAS_STYLE = { position: "absolute", width: "100%", height: "100%" } as const;

/** expo-gl's browser view throws without WebGL, and resizes its buffer a frame late. */
export function GlSurface({ bufferWidth, bufferHeight, onContextChange }: GlSurfaceProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const abortController = new AbortController();
    const { signal } = abortController;

    function publishContext(): void {
      const gl = canvas.getContext("webgl2", { alpha: false });
      // A browser presents the buffer by itself after each animation frame.
      onContextChange(gl && { gl, presentFrame: (draw) => draw() });
    }

    function handleContextLost(event: Event): void {
      // The browser restores the context only if the event is cancelled.
      event.preventDefault();
      onContextChange(null);
    }

    canvas.addEventListener("webglcontextlost", handleContextLost, { signal });
    canvas.addEventListener("webglcontextrestored", publishContext, { signal });
    publishContext();
    return () => abortController.abort();
  }, [onContextChange]);

  return <canvas ref={canvasRef} width={bufferWidth} height={bufferHeight} style={CANVAS_STYLE} />;
}
