export type GlContext = {
  gl: WebGL2RenderingContext;
  /** Runs `draw` and shows the result. */
  presentFrame: (draw: () => void) => void;
  /** Resolves once a GL query can return. Until then, a query would block JavaScript. */
  waitUntilResumed?: () => Promise<void>;
};

/** The surface fills its parent, whatever the size of its drawing buffer. */
export type GlSurfaceProps = {
  bufferWidth: number;
  bufferHeight: number;
  /** Buffer pixels for each layout point. */
  pixelRatio: number;
  /** Receives each new context, and null when there is none or it is lost. */
  onContextChange: (context: GlContext | null) => void;
};
