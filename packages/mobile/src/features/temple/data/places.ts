import type { ZoneId } from "@/lib/zones";

import {
  createRectangle,
  expandRectangle,
  getYawTowards,
  offsetPoint,
  type Point,
  type Rectangle,
} from "../lib/planGeometry";
import {
  ALTAR,
  BELL_PAVILION,
  BENCH,
  BRIDGE,
  FOREST,
  FOREST_PAVILION,
  GATE,
  HALL_DOOR,
  JAR_TERRACE,
  MAIN_HALL,
  NOTICE_BOARD,
  PAGODA,
  SUTRA_LIBRARY,
} from "./sitePlan";

export type Viewpoint = Point & { yaw: number; pitch: number };

/** Stands `east` and `south` metres from `subject` and faces it. */
function createViewpoint(subject: Point, east: number, south: number, pitch: number): Viewpoint {
  const position = offsetPoint(subject, east, south);
  return { ...position, yaw: getYawTowards(position, subject), pitch };
}

/** Where travel to each place ends, composed for a portrait phone. */
export const VIEWPOINTS: Record<ZoneId, Viewpoint> = {
  gate: createViewpoint(GATE, 0, 10.6, 0.12),
  courtyard: createViewpoint(HALL_DOOR, 0, 22.8, 0.12),
  "main-hall": createViewpoint(ALTAR, 0, 8.4, -0.03),
  "bell-pavilion": createViewpoint(BELL_PAVILION, 9, -0.6, 0.1),
  "sutra-library": createViewpoint(SUTRA_LIBRARY, -11.4, -2, 0.1),
  "notice-board": createViewpoint(NOTICE_BOARD, -0.8, 4.7, 0),
  bench: createViewpoint(BENCH, 2.3, 3.4, -0.04),
  "stone-pagoda": createViewpoint(PAGODA, -1.5, 7.6, 0.14),
  "forest-pavilion": createViewpoint(FOREST_PAVILION, 9.6, 4.4, 0.08),
  "stone-bridge": createViewpoint(BRIDGE, 10.8, 1.7, -0.1),
  "sauce-jars": createViewpoint(JAR_TERRACE, 5.6, 6, -0.1),
};

export const BENCH_SEAT: Viewpoint = {
  x: BENCH.x,
  z: BENCH.z,
  yaw: getYawTowards(BENCH, HALL_DOOR),
  pitch: 0.16,
};

/** The first zone that contains a point wins, and the rest is courtyard. Each contains its own viewpoint. */
export const ZONES: { id: ZoneId; area: Rectangle }[] = [
  { id: "main-hall", area: MAIN_HALL },
  // The porch belongs to the hall, so that a step back does not end a round of bows.
  { id: "main-hall", area: { ...HALL_DOOR, depth: 5 } },
  { id: "notice-board", area: { ...offsetPoint(NOTICE_BOARD, -0.4, 2.4), width: 4.4, depth: 5 } },
  { id: "bench", area: { ...offsetPoint(BENCH, 1, 1.2), width: 6, depth: 7 } },
  { id: "bell-pavilion", area: { ...offsetPoint(BELL_PAVILION, 3, 0), width: 16, depth: 10 } },
  { id: "stone-pagoda", area: { ...offsetPoint(PAGODA, 0, 2.8), width: 7, depth: 12.6 } },
  { id: "sutra-library", area: { ...offsetPoint(SUTRA_LIBRARY, -4, 0), width: 16, depth: 9.8 } },
  { id: "sauce-jars", area: expandRectangle(JAR_TERRACE, 4.4) },
  { id: "forest-pavilion", area: { ...offsetPoint(FOREST_PAVILION, 2, 4), width: 18, depth: 20 } },
  { id: "stone-bridge", area: { ...BRIDGE, width: 24, depth: BRIDGE.depth + 2.4 } },
  {
    id: "gate",
    area: createRectangle(-FOREST.width, FOREST.width, BRIDGE.z, FOREST.z + FOREST.depth),
  },
];
