import { addBeam, addBox, type BeamStyle } from "../geometry/boxes";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { SURFACES } from "./surfaces";

export const BRACKET_TIER = { height: 0.26, reach: 0.2 };

const ARM_THICKNESS = 0.14;
const TONGUE: BeamStyle = {
  width: 0.12,
  height: 0.17,
  side: SURFACES.bracket,
  bottom: SURFACES.orangeUnderside,
  end: SURFACES.rosette,
};

/** Gongpo: tiers of crossed arms that step out towards +z to carry the eaves. */
export function addBracketSet(mesh: MeshBuilder, tierCount: number, reachScale: number): void {
  for (let tier = 0; tier < tierCount; tier++) {
    const y = tier * BRACKET_TIER.height;
    const z = tier * BRACKET_TIER.reach + ARM_THICKNESS / 2;
    const span = 0.56 + (0.44 * tier) / Math.max(tierCount - 1, 2);
    addBox(mesh, [0, y, z], [span - 0.2, BRACKET_TIER.height, ARM_THICKNESS], SURFACES.bracket, {
      topSize: [span, ARM_THICKNESS],
      top: null,
      bottom: SURFACES.orangeUnderside,
    });
    addBeam(mesh, [0, y + 0.06, 0], [0, y + 0.14, (z + 0.34) * reachScale], TONGUE);
  }
}
