import type { FrameState } from "./frameState";
import type { Object3D } from "./three";

/** A piece of the scene that changes between frames. `update` must not allocate. */
export type ScenePart = { object: Object3D; update(frame: FrameState): void };
