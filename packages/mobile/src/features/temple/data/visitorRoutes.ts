import { offsetPoint, type Point } from "../lib/planGeometry";
import { SIDE_PATHS } from "./garden";
import {
  ALTAR,
  BELL_PAVILION,
  CUSHIONS,
  HALL_DOOR,
  HALL_STAIRS,
  JAR_TERRACE,
  PAGODA,
  SUTRA_LIBRARY,
} from "./sitePlan";

/** A point on a route. With `facing` the visitor stays there for the activity. */
type Waypoint = Point & {
  stay?: { activity: "greet" | "prostrate" | "meditate"; facing: Point };
};

/** Walked in order and then from the last waypoint back to the first. */
export type VisitorRoute = Waypoint[];

const AISLE_X = 0.62;
const ROW_GAP = 0.8;
const STAIRS_FOOT_Z = HALL_STAIRS.z + HALL_STAIRS.depth;

function createGreeting(point: Point, facing: Point): Waypoint {
  return { ...point, stay: { activity: "greet", facing } };
}

function createRoundTrip(waypoints: Waypoint[]): VisitorRoute {
  return [...waypoints, ...waypoints.slice(1, -1).reverse()];
}

/** Leads from `start` in the courtyard, up the aisle and behind a row, to `cushion`. */
function createHallVisit(
  start: Waypoint,
  cushion: Point,
  activity: "prostrate" | "meditate",
): VisitorRoute {
  const aisleX = Math.sign(cushion.x) * AISLE_X;
  return createRoundTrip([
    { ...cushion, stay: { activity, facing: offsetPoint(cushion, 0, -1) } },
    offsetPoint(cushion, 0, ROW_GAP),
    { x: aisleX, z: cushion.z + ROW_GAP },
    { x: aisleX, z: HALL_DOOR.z + ROW_GAP },
    { x: aisleX * 2, z: STAIRS_FOOT_Z },
    { x: aisleX * 2, z: start.z },
    start,
  ]);
}

/** Clockwise, with the right shoulder towards the pagoda. */
function createPagodaCircuit(): VisitorRoute {
  const radius = PAGODA.width / 2 + 0.8;
  const corners = [
    [-0.6, 1],
    [-1, 0.6],
    [-1, -0.6],
    [-0.6, -1],
    [0.6, -1],
    [1, -0.6],
    [1, 0.6],
    [0.6, 1],
  ] as const;
  const [first, ...rest] = corners.map(([east, south]) =>
    offsetPoint(PAGODA, east * radius, south * radius),
  );
  return [createGreeting(first!, PAGODA), ...rest];
}

const COURTYARD_STOPS = [
  createGreeting({ x: 2.6, z: -1.6 }, PAGODA),
  createGreeting({ x: -2.2, z: -5 }, ALTAR),
  createGreeting({ x: -9.4, z: 0.4 }, BELL_PAVILION),
  createGreeting({ x: 12.6, z: -5.3 }, SUTRA_LIBRARY),
  createGreeting({ x: 5, z: 2.4 }, PAGODA),
  createGreeting({ x: -2.4, z: -0.6 }, ALTAR),
  createGreeting({ x: 2.4, z: -4 }, ALTAR),
  createGreeting({ x: -8.6, z: -1.6 }, BELL_PAVILION),
  createGreeting({ x: 9, z: 0.8 }, PAGODA),
  createGreeting({ x: -9.6, z: 6.2 }, BELL_PAVILION),
  createGreeting({ x: 2.4, z: 4.4 }, ALTAR),
  createGreeting({ x: -7, z: -5.2 }, ALTAR),
];

/** Nearest to the Buddha first. */
const SEATS = [...CUSHIONS].sort(
  (left, right) => left.z + Math.abs(left.x) - (right.z + Math.abs(right.x)),
);

const JAR_PATH = SIDE_PATHS.jars.points;

export const RESIDENT_ROUTES: VisitorRoute[] = [
  createHallVisit(createGreeting({ x: -2.4, z: 3 }, ALTAR), SEATS[0]!, "meditate"),
  createHallVisit(createGreeting({ x: 2.6, z: -2.8 }, PAGODA), SEATS[1]!, "prostrate"),
  createPagodaCircuit(),
  createRoundTrip([
    createGreeting({ x: -2.6, z: -6.8 }, ALTAR),
    { x: -6, z: -6.8 },
    ...JAR_PATH.slice(0, 3),
    createGreeting(JAR_PATH[3]!, JAR_TERRACE),
  ]),
];

/** One route for each live visitor that can be shown. */
export const LIVE_ROUTES: VisitorRoute[] = COURTYARD_STOPS.map((stop, index) =>
  createHallVisit(stop, SEATS[index + 2]!, "prostrate"),
);
