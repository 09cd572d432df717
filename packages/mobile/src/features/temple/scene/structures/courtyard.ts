import { FLOWER_POTS } from "../../data/garden";
import { COURTYARD_WALLS } from "../../data/obstacles";
import { COURTYARD, COURTYARD_STAIRS, FOREST, HALL_STAIRS } from "../../data/sitePlan";
import { createRectangle, getEdges } from "../../lib/planGeometry";
import { addBox } from "../geometry/boxes";
import { addLathe, type Profile } from "../geometry/curvedSurfaces";
import { getCellCentres, QUARTER_TURN, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addCoping } from "../kit/coping";
import { addStairs } from "../kit/stonework";
import { createSurface, SURFACES } from "../kit/surfaces";

const WALL = { stoneHeight: 0.55, clayHeight: 0.3, thickness: 0.5, copingSpan: 0.9 };
const CLAY = createSurface("granite", 0xdcb67e, { tileSize: 2 });
const POT: Profile = [
  [0.14, 0],
  [0.22, 0.2],
  [0.2, 0.34],
  [0.01, 0.34],
];
const PAVING_SECTION_COUNT = 6;
const KERB_WIDTH = 0.16;
const PAVED_WAY = createRectangle(
  -1.5,
  1.5,
  getEdges(HALL_STAIRS).south,
  getEdges(COURTYARD_STAIRS).north,
);

/** Stone and clay under a tiled coping. On the south side the wall also retains the courtyard. */
function addBoundaryWalls({ mesh, siteMap }: Builders): void {
  const clayY = COURTYARD.level + WALL.stoneHeight;
  for (const wall of COURTYARD_WALLS) {
    const length = wall.width + wall.depth;
    mesh.withPlacement({ ...wall, yaw: wall.width === 0 ? QUARTER_TURN : 0 }, () => {
      addBox(
        mesh,
        [0, FOREST.level, 0],
        [length, clayY - FOREST.level, WALL.thickness],
        SURFACES.rubble,
        { top: null },
      );
      addBox(mesh, [0, clayY, 0], [length, WALL.clayHeight, WALL.thickness], CLAY, { top: null });
      addCoping(mesh, clayY + WALL.clayHeight, length + 0.2, WALL.copingSpan);
    });
    siteMap.paintArea("contactShade", wall, 1.5, 0.45);
  }
}

function addPavedWay({ mesh, siteMap }: Builders): void {
  const { x, z, width, depth } = PAVED_WAY;
  // In sections, because lamplight is computed at vertices.
  const sectionDepth = depth / PAVING_SECTION_COUNT;
  for (const offset of getCellCentres(depth, PAVING_SECTION_COUNT)) {
    const base: Vector = [x, COURTYARD.level, z + offset];
    addBox(mesh, base, [width + 2 * KERB_WIDTH, 0.03, sectionDepth], SURFACES.weatheredGranite);
    addBox(mesh, base, [width, 0.04, sectionDepth], SURFACES.paving);
  }
  siteMap.paintArea("lamplight", { ...PAVED_WAY, width: 5, depth: depth - 3 }, 4.5, 0.42);
}

function addFlowerPots({ mesh, sprites, siteMap }: Builders): void {
  FLOWER_POTS.forEach(({ x, z }, index) => {
    addLathe(
      mesh,
      [x, COURTYARD.level, z],
      POT,
      7,
      createSurface("plain", 0x6a3c26, { gloss: 0.6 }),
    );
    sprites.addSprite({
      centre: [x, COURTYARD.level + 0.56, z],
      width: 0.8,
      height: 0.62,
      pattern: "chrysanthemums",
      color: index % 3 === 1 ? 0xffd8e8 : 0xffe050,
    });
    siteMap.paintArea("contactShade", { x, z }, 0.6, 0.45);
  });
}

export function addCourtyard(builders: Builders): void {
  addBoundaryWalls(builders);
  addStairs(builders, COURTYARD_STAIRS);
  addPavedWay(builders);
  addFlowerPots(builders);
}
