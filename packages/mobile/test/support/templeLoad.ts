import { LIVE_ROUTES } from "../../src/features/temple/data/visitorRoutes";
import type { CameraPose } from "../../src/features/temple/lib/navigation/cameraRig";
import { createFrameState, type FrameState } from "../../src/features/temple/scene/frameState";

export const TEMPLE_BUDGET = { drawCalls: 60, triangles: 80_000 };

/** A festival night with incense burning and every visitor present, so that everything is drawn. */
export function createBusiestFrame(camera: Readonly<CameraPose>): FrameState {
  return {
    ...createFrameState(camera),
    localHour: 22,
    isFestival: true,
    secondsSinceIncenseLit: 60,
    walkTarget: { x: 0, z: 0 },
    liveVisitorCount: LIVE_ROUTES.length,
  };
}
