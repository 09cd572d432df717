import type { Object3D } from "three";

import type { FrameState } from "./frameState";

/** A piece of the scene that changes between frames. `update` must not allocate. */
export type ScenePart = { object: Object3D; update(frame: FrameState): void };

/** Opaque layers go from near to far, so the depth test rejects most hidden pixels. */
export const RENDER_ORDER = {
  solids: 0,
  sprites: 1,
  ground: 2,
  ridges: 3,
  sky: 4,
  visitors: 5,
  glows: 6,
};
