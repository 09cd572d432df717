// The planting, paths and lantern strings inside the grounds. The forest outside is scattered by seed.
import { createRectangle, offsetPoint, type Point, type Rectangle } from "../lib/planGeometry";
import { BRIDGE, JAR_TERRACE, SIDES, SUTRA_LIBRARY } from "./sitePlan";

/** `lean` is the crown's offset from the foot of the trunk. */
export type Tree = Point & { species: "pine" | "maple" | "ginkgo"; height: number; lean: Point };
type Boulder = Point & { radius: number };
export type Footpath = { points: Point[]; width: number };

function createTree(
  species: Tree["species"],
  x: number,
  z: number,
  height: number,
  leanX = 0,
  leanZ = 0,
): Tree {
  return { species, x, z, height, lean: { x: leanX, z: leanZ } };
}

const GATE_TREES = [
  createTree("pine", -5.9, 24, 13, -0.4, -1.2),
  createTree("pine", 6.6, 25.8, 12.5, 0.2, -2),
  createTree("pine", -6.4, 30.2, 11.5, 1, 0.6),
  createTree("pine", 7.5, 34, 11, -1.5, 1),
  createTree("pine", -7.5, 36.5, 12, 1.6, 0.5),
  createTree("pine", 14, 29, 12, -1, -1.5),
  createTree("maple", 12.5, 37, 6),
];

const STREAM_TREES = [
  createTree("maple", -5.6, 14.4, 6.4, 0.4, 1.2),
  createTree("maple", 6.4, 13.2, 5.4, -0.4, 1),
  createTree("pine", -12.5, 14.6, 11, 1, 2.8),
  createTree("pine", 14.5, 13.2, 10, -1, 2.4),
  createTree("ginkgo", -20, 13.2, 9),
];

const PAVILION_TREES = [
  createTree("pine", -18.4, 31.6, 13, -0.6, -1.2),
  createTree("pine", -24.6, 29.6, 13, 1.4, -1),
  createTree("maple", -25, 23.2, 7, 0, -0.6),
  createTree("maple", -14.5, 36, 6),
  createTree("pine", -22, 36.5, 11, 1.5, 0),
];

const COURTYARD_TREES = [
  createTree("pine", -10.6, -8.6, 10, 1.6, 2),
  createTree("pine", 13.4, -14.4, 12, 0.6, 1.6),
  createTree("ginkgo", 18.4, -16.5, 12),
  createTree("maple", 14.6, 3.4, 7.4, -0.4, 0.4),
  createTree("pine", 19.5, 7, 10, -1.6, -0.6),
  createTree("maple", -20.4, -5.5, 7, 0.6, 0),
  createTree("pine", -20.6, 7.6, 12, 1, 0.4),
  createTree("maple", -18.4, -24.4, 6.5, 0, 0.8),
  createTree("pine", -13.4, -25.4, 12, -1.6, 1),
  createTree("pine", 16, -24.5, 13, -1.6, 0),
];

export const TREES = [...GATE_TREES, ...STREAM_TREES, ...PAVILION_TREES, ...COURTYARD_TREES];

export const BOULDERS: Boulder[] = [
  { x: -2.6, z: 32, radius: 0.6 },
  { x: 4.2, z: 29, radius: 0.8 },
  { x: -4.6, z: 25.4, radius: 0.9 },
  { x: 10.5, z: 31.5, radius: 1.3 },
  { x: -15.2, z: 29.7, radius: 0.55 },
  { x: -9.5, z: 13, radius: 1.1 },
  { x: -8.4, z: -8.8, radius: 0.8 },
  { x: 15.8, z: 3, radius: 0.7 },
  { x: 14.4, z: -17.5, radius: 1.1 },
  { x: -7.4, z: 2.8, radius: 0.45 },
];

export const WATER_BASIN = { x: -5.4, z: -3.4, radius: 0.85 };

/** Swept earth. The rest of the grounds is moss and grass. */
export const SWEPT_AREAS: Rectangle[] = [
  createRectangle(-9.6, 10.4, -6.2, 0.4),
  createRectangle(-3.4, 3.4, -8, 9),
  createRectangle(2, 9.4, -2, 1.6),
  createRectangle(-7, -4, 5.4, 6.4),
  createRectangle(11, 13, 4.8, 5.4),
  createRectangle(-2.8, 2.8, 24, 28),
];

export const MAIN_PATH: Footpath = {
  points: [
    { x: 0, z: 46 },
    { x: 0, z: 12 },
  ],
  width: 2.6,
};

export const SIDE_PATHS = {
  pavilion: {
    points: [
      { x: -2, z: 34 },
      { x: -6.5, z: 32.6 },
      { x: -11, z: 29.6 },
      { x: -13.6, z: 27 },
      { x: -16.2, z: 26 },
    ],
    width: 1.2,
  },
  bank: {
    points: [
      { x: 2.6, z: 24.4 },
      { x: 7, z: 23.4 },
      { x: 11.4, z: 21.6 },
    ],
    width: 1,
  },
  library: {
    points: [
      { x: 5.4, z: -7.7 },
      { x: 9.6, z: -7.2 },
      { x: 13.7, z: -6.1 },
    ],
    width: 1.3,
  },
  bell: {
    points: [
      { x: -1.6, z: 0.4 },
      { x: -6.4, z: 0.9 },
      { x: -10.8, z: 1.9 },
    ],
    width: 1.2,
  },
  bench: {
    points: [
      { x: 1.6, z: 4.5 },
      { x: 5.6, z: 2.9 },
      { x: 8.6, z: 3.1 },
      { x: 11.4, z: 4.3 },
    ],
    width: 1,
  },
  jars: {
    points: [
      { x: -10.5, z: -4.6 },
      { x: -13.4, z: -8 },
      { x: -14.4, z: -13 },
      { x: -13.6, z: -18 },
      { x: -12.4, z: -22.5 },
    ],
    width: 1.3,
  },
} satisfies Record<string, Footpath>;

/** Potted chrysanthemums line the paved way and flank the library's step. */
export const FLOWER_POTS: Point[] = [
  ...SIDES.flatMap((side) => [-7.6, -6, -3.4, 1.7, 3.7, 5.4].map((z) => ({ x: side * 2, z }))),
  ...[-1.6, -2.5, 1.6, 3.4, 2.5, -3.4].map((south) => offsetPoint(SUTRA_LIBRARY, -3.5, south)),
];

/** Two rows of posts, one each side of the courtyard's paved way, from south to north. */
export const AVENUE_POST_ROWS: Point[][] = SIDES.map((side) =>
  [9, 1.7, -6].map((z) => ({ x: side * 3.3, z })),
);

/** A lantern string hangs between the neighbouring posts of each row. */
export const LANTERN_POST_ROWS: Point[][] = [
  ...AVENUE_POST_ROWS,
  SIDES.map((side) => offsetPoint(BRIDGE, -3.2, side * 4.6)),
  [
    offsetPoint(JAR_TERRACE, -3.4, 3.4),
    offsetPoint(JAR_TERRACE, -3.4, -4.4),
    offsetPoint(JAR_TERRACE, 3.2, -4.4),
  ],
];
