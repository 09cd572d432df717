import { NAME_BOARDS } from "../../data/nameBoards";
import { BELL_PAVILION, COURTYARD } from "../../data/sitePlan";
import { addBeam } from "../geometry/boxes";
import { QUARTER_TURN } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addNameBoard } from "../kit/nameBoard";
import { addEaveLanterns } from "../kit/paperLanterns";
import { addRailing } from "../kit/railing";
import { addRoof } from "../kit/roof";
import type { RoofShape } from "../kit/roofSlope";
import { addTerrace } from "../kit/stonework";
import { SURFACES } from "../kit/surfaces";
import {
  addEntablature,
  addPillars,
  forEachSide,
  getFrameHeight,
  type TimberFrame,
} from "../kit/timberFrame";

const FRAME: TimberFrame = {
  width: 5,
  depth: 4.4,
  frontBayCount: 1,
  sideBayCount: 1,
  pillarHeight: 4,
  pillarRadius: 0.26,
  bracketTierCount: 2,
};
const ROOF: RoofShape = {
  width: FRAME.width,
  depth: FRAME.depth,
  overhang: 1.5,
  rise: 3.1,
  cornerLift: 0.8,
  hipDepth: 1.9,
  rowSpacing: 0.36,
};

/** The underside of the beam that the bell and the log hang from, above the pavilion's floor. */
export const BELL_BEAM_HEIGHT = FRAME.pillarHeight - 0.2;

export function addBellPavilion(builders: Builders): void {
  const { mesh, siteMap } = builders;
  const placement = { ...BELL_PAVILION, y: BELL_PAVILION.level, yaw: QUARTER_TURN };
  addTerrace(builders, BELL_PAVILION, COURTYARD.level);
  mesh.withPlacement(placement, () => {
    addPillars(mesh, FRAME);
    forEachSide(mesh, FRAME, ({ index, length }) => {
      if (index > 0) addRailing(mesh, 0, length);
    });
    const beamY = BELL_BEAM_HEIGHT + 0.2;
    addBeam(mesh, [-FRAME.width / 2, beamY, 0], [FRAME.width / 2, beamY, 0], {
      width: 0.4,
      height: 0.4,
      side: SURFACES.beam,
      bottom: SURFACES.beam,
    });
    addEntablature(mesh, FRAME);
    addRoof(mesh, ROOF, getFrameHeight(FRAME));
    addNameBoard(
      mesh,
      NAME_BOARDS.bellPavilion,
      [0, FRAME.pillarHeight + 0.2, FRAME.depth / 2 + 0.75],
      0.5,
    );
    addEaveLanterns(builders, FRAME);
  });
  siteMap.paintArea("lamplight", { ...BELL_PAVILION, width: FRAME.depth, depth: 2 }, 5, 0.65);
}
