import { addBox } from "../geometry/boxes";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { getCellCentres } from "../geometry/vector";
import { SURFACES } from "./surfaces";
import { addCarvedPanels } from "./walls";

const PANEL_HEIGHT = 0.4;
const HANDRAIL_Y = 0.66;
const POST_SPACING = 0.8;

/** A low railing along x: carved panels under a handrail on lotus-leaf posts. */
export function addRailing(mesh: MeshBuilder, centreX: number, length: number): void {
  for (const yaw of [0, Math.PI]) {
    mesh.withPlacement({ x: centreX, yaw }, () =>
      addCarvedPanels(mesh, [0, 0, 0.03], length, PANEL_HEIGHT),
    );
  }
  for (const y of [PANEL_HEIGHT, HANDRAIL_Y])
    addBox(mesh, [centreX, y, 0], [length, 0.07, 0.1], SURFACES.redTimber);
  for (const x of getCellCentres(length, Math.round(length / POST_SPACING))) {
    addBox(
      mesh,
      [centreX + x, PANEL_HEIGHT, 0],
      [0.04, HANDRAIL_Y - PANEL_HEIGHT, 0.06],
      SURFACES.greenTimber,
      { topSize: [0.16, 0.06], top: null },
    );
  }
}
