import { NAME_BOARDS } from "../../data/nameBoards";
import { COURTYARD, SUTRA_LIBRARY } from "../../data/sitePlan";
import { createRandom } from "../../lib/createRandom";
import { addBox } from "../geometry/boxes";
import { addPanel } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { getCellCentres, QUARTER_TURN } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addNameBoard } from "../kit/nameBoard";
import { addEaveLanterns } from "../kit/paperLanterns";
import { addRoof } from "../kit/roof";
import type { RoofShape } from "../kit/roofSlope";
import { addTerrace } from "../kit/stonework";
import { createSurface, SURFACES } from "../kit/surfaces";
import {
  addEntablature,
  addPillars,
  forEachSide,
  getFrameHeight,
  LINTEL_HEIGHT,
  type TimberFrame,
} from "../kit/timberFrame";
import { addLatticeDoors, addMuralWall } from "../kit/walls";

const FRAME: TimberFrame = {
  width: 6.6,
  depth: 4,
  frontBayCount: 3,
  sideBayCount: 2,
  pillarHeight: 3.2,
  pillarRadius: 0.2,
  bracketTierCount: 1,
};
const ROOF: RoofShape = {
  width: FRAME.width,
  depth: FRAME.depth,
  overhang: 1.5,
  rise: 2.8,
  cornerLift: 0.7,
  hipDepth: 1.9,
  rowSpacing: 0.36,
};
const WALL_HEIGHT = FRAME.pillarHeight - LINTEL_HEIGHT;
/** From the lintel out to the rafters, clear of the doors. */
const LANTERN_OFFSET = { up: 0.75, forward: 1.1 };
const SHELF = { count: 5, depth: 0.4, stacksPerShelf: 4 };
const BOOK_COVERS = [0xffdc8c, 0x6480c0, 0xfff4d8, 0xf0bc6c, 0xfff4d8];

/** The open middle bay: shelves of thread-bound sutras, stacked flat. */
function addShelves(mesh: MeshBuilder, width: number): void {
  const random = createRandom(3);
  const spacing = WALL_HEIGHT / SHELF.count;
  addPanel(
    mesh,
    [0, 0, -SHELF.depth],
    [FRAME.width, FRAME.pillarHeight],
    createSurface("plain", 0x54342a),
  );
  for (let shelf = 0; shelf < SHELF.count; shelf++) {
    const y = shelf * spacing;
    addBox(mesh, [0, y, -SHELF.depth / 2], [width, 0.07, SHELF.depth], SURFACES.bareTimber, {
      bottom: SURFACES.darkTimber,
    });
    for (const x of getCellCentres(width - 0.4, SHELF.stacksPerShelf)) {
      const cover = BOOK_COVERS[Math.floor(random(0, BOOK_COVERS.length))];
      addBox(
        mesh,
        [x, y + 0.07, -SHELF.depth / 2],
        [0.36, random(0.18, 0.4), 0.3],
        createSurface("tileCourses", cover),
      );
    }
  }
}

export function addSutraLibrary(builders: Builders): void {
  const { mesh, siteMap } = builders;
  const terraceHeight = SUTRA_LIBRARY.level - COURTYARD.level;
  addTerrace(builders, SUTRA_LIBRARY, COURTYARD.level);
  mesh.withPlacement({ ...SUTRA_LIBRARY, y: SUTRA_LIBRARY.level, yaw: -QUARTER_TURN }, () => {
    addBox(
      mesh,
      [0, -terraceHeight, SUTRA_LIBRARY.width / 2],
      [2, terraceHeight / 2, 0.7],
      SURFACES.granite,
    );
    addPillars(mesh, FRAME);
    forEachSide(mesh, FRAME, ({ index, bayWidth, bayCentres }) => {
      for (const x of bayCentres) {
        if (index > 0) addMuralWall(mesh, x, bayWidth, WALL_HEIGHT);
        else if (x === 0) addShelves(mesh, bayWidth);
        else addLatticeDoors(mesh, x, bayWidth - FRAME.pillarRadius, WALL_HEIGHT);
      }
    });
    addEntablature(mesh, FRAME);
    mesh.withPlacement({ y: LANTERN_OFFSET.up, z: LANTERN_OFFSET.forward }, () =>
      addEaveLanterns(builders, FRAME),
    );
    addRoof(mesh, ROOF, getFrameHeight(FRAME));
    addNameBoard(
      mesh,
      NAME_BOARDS.sutraLibrary,
      [0, FRAME.pillarHeight, FRAME.depth / 2 + 0.55],
      0.46,
    );
  });
  siteMap.paintArea(
    "lamplight",
    { x: SUTRA_LIBRARY.x - FRAME.depth / 2 - 1, z: SUTRA_LIBRARY.z, depth: FRAME.width - 2 },
    5.5,
    0.62,
  );
}
