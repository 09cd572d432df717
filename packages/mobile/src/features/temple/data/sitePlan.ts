// The position of every structure, in metres. The axis x = 0 runs north from gate to Buddha.
import { createRectangle, type Point, type Rectangle } from "../lib/planGeometry";

/** A rectangle with a flat top at `level` metres above the gate's ground. */
export type Platform = Rectangle & { level: number };

/** A flight of steps that climbs from `baseLevel` to `level`. */
export type Stairs = Platform & { baseLevel: number; ascent: "north" | "west" };

export const SIDES = [-1, 1] as const;

export const FOREST: Platform = { ...createRectangle(-27, 18, 10, 40), level: 0 };
export const COURTYARD: Platform = { ...createRectangle(-23, 22, -28, 10), level: 1.2 };
export const TERRACE: Platform = { ...createRectangle(-9.6, 9.6, -27.6, -11), level: 2.6 };

export const GATE = { x: 0, z: 26.2, pillarSpacing: 3.8, pillarRadius: 0.36 };

export const MAIN_HALL = {
  ...createRectangle(-7, 7, -25, -14),
  level: TERRACE.level,
  pillarHeight: 5.8,
};
export const HALL_DOOR = { x: 0, z: -14, width: 2.8 };
export const ALTAR: Rectangle = createRectangle(-3.6, 3.6, -25, -21.2);
export const INCENSE_TABLE: Rectangle = { x: 0, z: -20.3, width: 1.5, depth: 0.6 };
/** The seat before the Buddha is reserved, so it is also an obstacle. */
export const ABBOT_CUSHION: Rectangle = { x: 0, z: -19.2, width: 0.72, depth: 0.95 };
export const CUSHIONS: Point[] = [-16, -17.6, -19.2].flatMap((z) =>
  [-4.8, -3.6, -2.4, -1.2, 1.2, 2.4, 3.6, 4.8].map((x) => ({ x, z })),
);

export const BELL_PAVILION: Platform = { x: -14.5, z: 2, width: 6.4, depth: 6.4, level: 1.7 };
export const SUTRA_LIBRARY: Platform = { x: 17.5, z: -6, width: 6, depth: 9, level: 1.8 };
export const FOREST_PAVILION: Platform = { x: -20, z: 26, width: 4.6, depth: 4.6, level: 0.8 };
export const JAR_TERRACE: Platform = { x: -18.5, z: -17, width: 6, depth: 8, level: 1.5 };
export const PAGODA: Rectangle = { x: 6.2, z: -2.5, width: 3.6, depth: 3.6 };
export const NOTICE_BOARD: Rectangle = { x: -5.6, z: 3.6, width: 2.2, depth: 0.3 };
export const BENCH: Rectangle = { x: 12, z: 5.2, width: 1.9, depth: 0.5 };

export const BRIDGE = { x: 0, z: 19, width: 3.4, depth: 8, rise: 0.7 };
export const STREAM = { bankHalfWidth: 3.2, waterLevel: -1.7 };

export function getStreamZ(x: number): number {
  return BRIDGE.z - 2 * Math.sin(x * 0.16) * Math.abs(Math.sin(x * 0.12));
}

export const PLATFORMS: Platform[] = [TERRACE, BELL_PAVILION, FOREST_PAVILION, COURTYARD];

export const COURTYARD_STAIRS: Stairs = {
  ...createRectangle(-2.2, 2.2, 10, 12.4),
  baseLevel: FOREST.level,
  level: COURTYARD.level,
  ascent: "north",
};
export const HALL_STAIRS: Stairs = {
  ...createRectangle(-2.2, 2.2, -11, -8.4),
  baseLevel: COURTYARD.level,
  level: TERRACE.level,
  ascent: "north",
};
export const PAVILION_STAIRS: Stairs = {
  ...createRectangle(-17.7, -16.2, 24.9, 27.1),
  baseLevel: FOREST.level,
  level: FOREST_PAVILION.level,
  ascent: "west",
};
export const STAIRS = [COURTYARD_STAIRS, HALL_STAIRS, PAVILION_STAIRS];

export const STONE_LANTERNS: Point[] = [
  ...SIDES.map((side) => ({ x: side * 3.7, z: -8.2 })),
  ...SIDES.map((side) => ({ x: side * 3.4, z: 13.2 })),
  ...SIDES.map((side) => ({ x: side * 2.7, z: 29.6 })),
  { x: -15.9, z: 24.3 },
  { x: -14.8, z: -19.6 },
  { x: 12.3, z: 1.5 },
];
