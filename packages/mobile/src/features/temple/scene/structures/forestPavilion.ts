import { NAME_BOARDS } from "../../data/nameBoards";
import { FOREST, FOREST_PAVILION, PAVILION_STAIRS, SIDES } from "../../data/sitePlan";
import { addBox } from "../geometry/boxes";
import { QUARTER_TURN } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addNameBoard } from "../kit/nameBoard";
import { addEaveLanterns } from "../kit/paperLanterns";
import { addRailing } from "../kit/railing";
import { addRoof } from "../kit/roof";
import type { RoofShape } from "../kit/roofSlope";
import { addStairs } from "../kit/stonework";
import { SURFACES } from "../kit/surfaces";
import {
  addEntablature,
  addPillars,
  forEachSide,
  getFrameHeight,
  type TimberFrame,
} from "../kit/timberFrame";

const SPAN = FOREST_PAVILION.width - 0.6;
const FRAME: TimberFrame = {
  width: SPAN,
  depth: SPAN,
  frontBayCount: 1,
  sideBayCount: 1,
  pillarHeight: 3,
  pillarRadius: 0.18,
  bracketTierCount: 1,
};
const ROOF: RoofShape = {
  width: SPAN,
  depth: SPAN,
  overhang: 1.35,
  rise: 2.6,
  cornerLift: 0.8,
  hipDepth: 2,
  rowSpacing: 0.34,
};
const DECK_THICKNESS = 0.22;

/** An open wooden deck on stone piers, among the pines above the stream. */
export function addForestPavilion(builders: Builders): void {
  const { mesh, siteMap } = builders;
  const { width, depth, level } = FOREST_PAVILION;
  const pierHeight = level - FOREST.level;
  const frontRailLength = (SPAN - PAVILION_STAIRS.depth) / 2;
  addStairs(builders, PAVILION_STAIRS);
  mesh.withPlacement({ ...FOREST_PAVILION, y: level, yaw: QUARTER_TURN }, () => {
    addBox(mesh, [0, -DECK_THICKNESS, 0], [width, DECK_THICKNESS, depth], SURFACES.redTimber, {
      top: SURFACES.bareTimber,
    });
    addPillars(mesh, FRAME);
    forEachSide(mesh, FRAME, ({ index }) => {
      addBox(
        mesh,
        [SPAN / 2, -pierHeight, 0],
        [0.6, pierHeight - DECK_THICKNESS, 0.6],
        SURFACES.granite,
        { topSize: [0.44, 0.44], top: null },
      );
      if (index > 0) addRailing(mesh, 0, SPAN);
      else
        SIDES.forEach((side) =>
          addRailing(mesh, (side * (SPAN - frontRailLength)) / 2, frontRailLength),
        );
    });
    addEntablature(mesh, FRAME);
    addRoof(mesh, ROOF, getFrameHeight(FRAME));
    addNameBoard(
      mesh,
      NAME_BOARDS.forestPavilion,
      [0, FRAME.pillarHeight + 0.05, SPAN / 2 + 0.55],
      0.4,
    );
    addEaveLanterns(builders, FRAME);
  });
  siteMap.paintArea("contactShade", FOREST_PAVILION, 1, 0.6);
  siteMap.paintArea("lamplight", { ...FOREST_PAVILION, width: SPAN, depth: 1 }, 4.5, 0.55);
}
