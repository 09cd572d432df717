// The planting, paths and lantern strings inside the grounds. The forest outside is scattered by seed.
import { createRectangle, type Point, type Rectangle } from "../lib/planGeometry";
import { SIDES } from "./sitePlan";

/** `lean` is the crown's offset from the foot of the trunk. */
export type Tree = Point & { species: "pine" | "maple" | "ginkgo"; height: number; lean: Point };
export type Boulder = Point & { radius: number };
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
  createTree("pine", -4.1, 29.4, 10.5, 2.4, 0.6),
  createTree("pine", 5.4, 27, 12, -2.2, -1),
  createTree("pine", -6.2, 23.6, 11, 0.6, -1.6),
  createTree("pine", 7.5, 34, 11, -1.5, 1),
  createTree("pine", -7.5, 36.5, 12, 1.6, 0.5),
  createTree("pine", 14, 29, 12, -1, -1.5),
  createTree("maple", 12.5, 37, 6),
];

const STREAM_TREES = [
  createTree("maple", -5.6, 14.4, 6.4, 0.4, 1.2),
  createTree("maple", 6.4, 13.6, 5.4, -0.4, 1),
  createTree("pine", -12.5, 14.6, 11, 1, 2.8),
  createTree("pine", 14.5, 14.6, 10, -1, 2.4),
  createTree("ginkgo", -20, 13.2, 9),
];

const PAVILION_TREES = [
  createTree("pine", -17, 31, 10.5, 0.4, -2.2),
  createTree("pine", -24.6, 29.6, 13, 1.4, -1),
  createTree("maple", -25, 23.2, 7, 0, -0.6),
  createTree("maple", -14.5, 36, 6),
  createTree("pine", -22, 36.5, 11, 1.5, 0),
];

const COURTYARD_TREES = [
  createTree("pine", -10.6, -8.6, 10, 2.4, 1),
  createTree("pine", 12.6, -14.4, 12, -1, 1.6),
  createTree("ginkgo", 18.4, -16.5, 12),
  createTree("maple", 14.2, 3.8, 6, -1.4, 0),
  createTree("pine", 19.5, 7, 10, -1.6, -0.6),
  createTree("maple", -20.4, -5.5, 7, 0.6, 0),
  createTree("pine", -20.6, 7.6, 12, 1, 0.4),
  createTree("maple", -18.4, -24.4, 6.5, 0, 0.8),
  createTree("pine", -12.6, -25.4, 12, -1.4, 1),
  createTree("pine", 16, -24.5, 13, -1.6, 0),
];

export const TREES = [...GATE_TREES, ...STREAM_TREES, ...PAVILION_TREES, ...COURTYARD_TREES];

export const BOULDERS: Boulder[] = [
  { x: -2.6, z: 32, radius: 0.6 },
  { x: 4.2, z: 29, radius: 0.8 },
  { x: -4.6, z: 25.4, radius: 0.9 },
  { x: 10.5, z: 31.5, radius: 1.3 },
  { x: -15.4, z: 30.6, radius: 0.7 },
  { x: -9.5, z: 13, radius: 1.1 },
  { x: -8.4, z: -8.8, radius: 0.8 },
  { x: 15.8, z: 3, radius: 0.7 },
  { x: 14.4, z: -17.5, radius: 1.1 },
  { x: -7.4, z: 2.8, radius: 0.45 },
];

export const WATER_BASIN = { x: -5.4, z: -3.4, radius: 0.85 };

/** Swept earth. The rest of the grounds is moss and grass. */
export const SWEPT_AREAS: Rectangle[] = [
  createRectangle(-10.5, 13.5, -6.6, 1.2),
  createRectangle(-3.4, 9, -8, 7.6),
  createRectangle(-8, 12.6, 5.2, 7),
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
      { x: 7, z: 24.4 },
      { x: 12, z: 24.8 },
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

/** Two rows of posts, one each side of the courtyard's paved way, from south to north. */
export const LANTERN_POST_ROWS: Point[][] = SIDES.map((side) =>
  [9, 1.5, -6].map((z) => ({ x: side * 3.3, z })),
);
