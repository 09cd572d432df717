import { NAME_BOARDS } from "../../data/nameBoards";
import { GATE, SIDES } from "../../data/sitePlan";
import { addBox } from "../geometry/boxes";
import type { Builders } from "../kit/builders";
import { addNameBoard } from "../kit/nameBoard";
import { addGlowingLantern } from "../kit/paperLanterns";
import { addRoof } from "../kit/roof";
import type { RoofShape } from "../kit/roofSlope";
import { SURFACES } from "../kit/surfaces";
import {
  addEntablature,
  addPillar,
  getFrameHeight,
  LINTEL_HEIGHT,
  type TimberFrame,
} from "../kit/timberFrame";

const FRAME: TimberFrame = {
  width: GATE.pillarSpacing,
  depth: 0.3,
  frontBayCount: 1,
  sideBayCount: 1,
  pillarHeight: 4,
  pillarRadius: 0.24,
  bracketTierCount: 4,
};
const ROOF: RoofShape = {
  width: FRAME.width - 0.5,
  depth: FRAME.depth + 0.6,
  overhang: 1.65,
  rise: 1.9,
  cornerLift: 0.6,
  hipDepth: 1.15,
  rowSpacing: 0.28,
};
const CORBEL_LENGTHS = [1.7, 1.25];
const CORBEL_HEIGHT = 0.2;

/** Iljumun: a heavy roof balanced on a single row of two pillars. */
export function addGate(builders: Builders): void {
  const { mesh, siteMap } = builders;
  mesh.withPlacement(GATE, () => {
    addEntablature(mesh, FRAME);
    addRoof(mesh, ROOF, getFrameHeight(FRAME));
    addNameBoard(mesh, NAME_BOARDS.gate, [0, FRAME.pillarHeight + 0.44, 1.2], 0.56);
  });
  for (const side of SIDES) {
    const x = GATE.x + (side * GATE.pillarSpacing) / 2;
    mesh.withPlacement({ x, z: GATE.z }, () => {
      addPillar(mesh, 0, FRAME.pillarHeight, GATE.pillarRadius);
      CORBEL_LENGTHS.forEach((length, index) => {
        const y = FRAME.pillarHeight - LINTEL_HEIGHT - (index + 1) * CORBEL_HEIGHT;
        addBox(mesh, [0, y, 0], [length - 0.3, CORBEL_HEIGHT, 0.16], SURFACES.bracket, {
          topSize: [length, 0.16],
          bottom: SURFACES.orangeUnderside,
        });
      });
    });
    addGlowingLantern(
      builders,
      [x + side * 0.75, FRAME.pillarHeight - LINTEL_HEIGHT - 0.1, GATE.z],
      "lotus",
    );
    siteMap.paintArea("contactShade", { x, z: GATE.z }, 1.5, 0.55);
  }
  siteMap.paintArea("lamplight", { x: GATE.x, z: GATE.z + 1, width: GATE.pillarSpacing }, 4, 0.45);
}
