import type { Object3D } from "three";

import type { FrameState } from "./frameState";

/** A piece of the scene that changes between frames. `update` must not allocate. */
export type ScenePart = { object: Object3D; update(frame: FrameState): void };
