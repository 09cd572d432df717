import { NAME_BOARDS } from "../../data/nameBoards";
import { COURTYARD, HALL_DOOR, HALL_STAIRS, MAIN_HALL, TERRACE } from "../../data/sitePlan";
import { addLathe, type Profile } from "../geometry/curvedSurfaces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import type { Builders } from "../kit/builders";
import { addNameBoard } from "../kit/nameBoard";
import { addRoof } from "../kit/roof";
import type { RoofShape } from "../kit/roofSlope";
import { addStairs, addTerrace } from "../kit/stonework";
import { SURFACES } from "../kit/surfaces";
import {
  addEntablature,
  addPillars,
  forEachSide,
  type FrameSide,
  getFrameHeight,
  LINTEL_HEIGHT,
  type TimberFrame,
} from "../kit/timberFrame";
import { addCarvedPanels, addLatticeDoors, addMuralWall } from "../kit/walls";

const FRAME: TimberFrame = {
  width: MAIN_HALL.width,
  depth: MAIN_HALL.depth,
  frontBayCount: Math.round(MAIN_HALL.width / HALL_DOOR.width),
  sideBayCount: 3,
  pillarHeight: MAIN_HALL.pillarHeight,
  pillarRadius: 0.3,
  bracketTierCount: 3,
};
const ROOF: RoofShape = {
  width: FRAME.width,
  depth: FRAME.depth,
  overhang: 2.6,
  rise: 6.4,
  cornerLift: 1.3,
  hipDepth: 3.5,
  rowSpacing: 0.44,
};
const WALL_HEIGHT = FRAME.pillarHeight - LINTEL_HEIGHT;
const WIND_CHIME: Profile = [
  [0.005, -1.15],
  [0.07, -1],
  [0.008, -0.88],
  [0.008, -0.66],
  [0.16, -0.66],
  [0.1, -0.38],
  [0.008, -0.32],
  [0.008, 0],
];
const TRANSOM_HEIGHT = 0.7;
/** Keeps the inner faces inside the volume that the shaders light as indoors. */
const WALL_THICKNESS = 0.1;

function addWall(mesh: MeshBuilder, { index, bayWidth, bayCentres }: FrameSide): void {
  const doorHeight = WALL_HEIGHT - TRANSOM_HEIGHT;
  for (const x of bayCentres) {
    if (index > 0) {
      addMuralWall(mesh, x, bayWidth, WALL_HEIGHT);
      continue;
    }
    addCarvedPanels(mesh, [x, doorHeight, 0], bayWidth, TRANSOM_HEIGHT);
    const isDoorway = Math.abs(x) < HALL_DOOR.width / 2;
    if (!isDoorway) addLatticeDoors(mesh, x, bayWidth - FRAME.pillarRadius, doorHeight);
  }
}

/** Punggyeong: a small bell with a vane, under each corner of the eaves. */
function addWindChime(mesh: MeshBuilder, { length }: FrameSide): void {
  addLathe(
    mesh,
    [length / 2 + ROOF.overhang, getFrameHeight(FRAME) + 0.6, ROOF.overhang],
    WIND_CHIME,
    5,
    SURFACES.brass,
  );
}

export function addMainHall(builders: Builders): void {
  const { mesh, siteMap } = builders;
  addTerrace(builders, TERRACE, COURTYARD.level);
  addStairs(builders, HALL_STAIRS);
  mesh.withPlacement({ ...MAIN_HALL, y: MAIN_HALL.level }, () => {
    addPillars(mesh, FRAME);
    forEachSide(mesh, FRAME, (side) => {
      addWall(mesh, side);
      addWindChime(mesh, side);
      mesh.withPlacement({ z: -WALL_THICKNESS, yaw: Math.PI }, () => addWall(mesh, side));
    });
    addEntablature(mesh, FRAME);
    addRoof(mesh, ROOF, getFrameHeight(FRAME));
    addNameBoard(
      mesh,
      NAME_BOARDS.mainHall,
      [0, FRAME.pillarHeight + 0.2, FRAME.depth / 2 + 1],
      0.9,
    );
  });
  siteMap.paintArea("lamplight", { ...HALL_DOOR, width: MAIN_HALL.width - 2 }, 7, 0.6);
}
