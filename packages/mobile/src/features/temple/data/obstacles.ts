import { createRectangle, getEdges, type Point, type Rectangle } from "../lib/planGeometry";
import { BOULDERS, FLOWER_POTS, LANTERN_POST_ROWS, TREES, WATER_BASIN } from "./garden";
import {
  ABBOT_CUSHION,
  ALTAR,
  BELL_PAVILION,
  BENCH,
  BRIDGE,
  COURTYARD,
  COURTYARD_STAIRS,
  FOREST,
  FOREST_PAVILION,
  GATE,
  getStreamZ,
  HALL_DOOR,
  HALL_STAIRS,
  INCENSE_TABLE,
  JAR_TERRACE,
  MAIN_HALL,
  NOTICE_BOARD,
  PAGODA,
  PAVILION_STAIRS,
  SIDES,
  STAIRS,
  type Stairs,
  STONE_LANTERNS,
  STREAM,
  SUTRA_LIBRARY,
  TERRACE,
} from "./sitePlan";

/** A rectangle grown by `radius`, which also describes circles and thick lines. */
export type Obstacle = Rectangle & { radius: number };

type Opening = { side: "north" | "south" | "east"; width: number };

function createCircle({ x, z }: Point, radius: number): Obstacle {
  return { x, z, width: 0, depth: 0, radius };
}

function createBlock({ x, z, width, depth }: Rectangle, radius = 0.05): Obstacle {
  return { x, z, width, depth, radius };
}

/** The four sides of `area` as lines, with a gap centred on `gapCentre` in one of them. */
function getOutline(area: Rectangle, opening: Opening, gapCentre: Point = area): Rectangle[] {
  const { west, east, north, south } = getEdges(area);
  const gap = getEdges({ ...gapCentre, width: opening.width, depth: opening.width });
  const getCrossLines = (z: number, isOpen: boolean) =>
    isOpen
      ? [createRectangle(west, gap.west, z, z), createRectangle(gap.east, east, z, z)]
      : [createRectangle(west, east, z, z)];
  const eastLines =
    opening.side === "east"
      ? [
          createRectangle(east, east, north, gap.north),
          createRectangle(east, east, gap.south, south),
        ]
      : [createRectangle(east, east, north, south)];
  return [
    createRectangle(west, west, north, south),
    ...eastLines,
    ...getCrossLines(north, opening.side === "north"),
    ...getCrossLines(south, opening.side === "south"),
  ];
}

function getStairSides(stairs: Stairs): Rectangle[] {
  return SIDES.map((side) =>
    stairs.ascent === "north"
      ? { ...stairs, x: stairs.x + (side * stairs.width) / 2, width: 0 }
      : { ...stairs, z: stairs.z + (side * stairs.depth) / 2, depth: 0 },
  );
}

function getStreamObstacles(side: number): Obstacle[] {
  const parapetX = BRIDGE.width / 2 - 0.2;
  const firstCircleX = parapetX + STREAM.bankHalfWidth;
  const { north, south } = getEdges(BRIDGE);
  const bank = STREAM.bankHalfWidth;
  return [
    createBlock(createRectangle(side * parapetX, (side * BRIDGE.width) / 2, north, south)),
    createBlock(
      createRectangle(side * parapetX, side * firstCircleX, BRIDGE.z - bank, BRIDGE.z + bank),
    ),
    ...Array.from({ length: 25 }, (_, index) => {
      const x = side * (firstCircleX + index);
      return createCircle({ x, z: getStreamZ(x) }, bank);
    }),
  ];
}

export const COURTYARD_WALLS = getOutline(
  COURTYARD,
  { side: "south", width: COURTYARD_STAIRS.width + 0.4 },
  COURTYARD_STAIRS,
);

const HALL_WALLS = getOutline(MAIN_HALL, { side: "south", width: HALL_DOOR.width });

/** Structures that hide the ground behind them from a tap. */
export const OCCLUDERS = [...HALL_WALLS, ALTAR, BELL_PAVILION, SUTRA_LIBRARY, PAGODA, NOTICE_BOARD];

const BARRIERS = [
  ...COURTYARD_WALLS,
  ...getOutline(FOREST, { side: "north", width: COURTYARD_STAIRS.width }, COURTYARD_STAIRS),
  ...getOutline(TERRACE, { side: "south", width: HALL_STAIRS.width }),
  ...HALL_WALLS,
  ...getOutline(FOREST_PAVILION, { side: "east", width: PAVILION_STAIRS.depth }),
  ...STAIRS.flatMap(getStairSides),
];

const SOLIDS = [
  ABBOT_CUSHION,
  ALTAR,
  INCENSE_TABLE,
  BELL_PAVILION,
  SUTRA_LIBRARY,
  JAR_TERRACE,
  PAGODA,
  NOTICE_BOARD,
  BENCH,
];

export const OBSTACLES: Obstacle[] = [
  ...BARRIERS.map((line) => createBlock(line, 0.28)),
  ...SOLIDS.map((solid) => createBlock(solid)),
  ...SIDES.flatMap(getStreamObstacles),
  ...SIDES.map((side) => createCircle({ x: (side * GATE.pillarSpacing) / 2, z: GATE.z }, 0.6)),
  ...STONE_LANTERNS.map((lantern) => createCircle(lantern, 0.5)),
  ...FLOWER_POTS.map((pot) => createCircle(pot, 0.22)),
  ...TREES.map((tree) => createCircle(tree, 0.4)),
  ...[...BOULDERS, WATER_BASIN].map((stone) => createCircle(stone, stone.radius)),
  ...LANTERN_POST_ROWS.flat().map((post) => createCircle(post, 0.1)),
];
