import { getGroundHeight } from "../../lib/navigation/ground";
import { addLathe, type Profile } from "../geometry/curvedSurfaces";
import { createGeometry } from "../geometry/meshBuilder";
import { ORIGIN } from "../geometry/vector";
import { createSurface } from "../kit/surfaces";
import type { ScenePart } from "../scenePart";
import { type Material, Mesh } from "../three";

/** Raised above the paving, and tall enough to be seen edge-on from a distance. */
const RING_PROFILE: Profile = [
  [0.4, 0.07],
  [0.38, 0.11],
  [0.36, 0.07],
];
const SIDE_COUNT = 32;

/** A ring on the ground where a tap-to-walk route ends. */
export function createWalkMarker(material: Material): ScenePart {
  const surface = createSurface("plain", 0xffffff, { glow: 1 });
  const ring = createGeometry((mesh) => addLathe(mesh, ORIGIN, RING_PROFILE, SIDE_COUNT, surface));
  const object = new Mesh(ring, material);
  return {
    object,
    update({ walkTarget }) {
      object.visible = walkTarget !== undefined;
      if (!walkTarget) return;
      object.position.set(walkTarget.x, getGroundHeight(walkTarget.x, walkTarget.z), walkTarget.z);
    },
  };
}
