import { clamp } from "@/lib/clamp";

import { COURTYARD, FOREST } from "../../data/sitePlan";
import { getDistance, getEdges, type Point } from "../planGeometry";
import { BODY_RADIUS, getClearance } from "./collision";

const CELL_SIZE = 0.5;
/** Enough that the segment between two open neighbours is walkable, even past a corner. */
const CELL_CLEARANCE = BODY_RADIUS + 0.17;

const WEST = Math.min(getEdges(FOREST).west, getEdges(COURTYARD).west);
const EAST = Math.max(getEdges(FOREST).east, getEdges(COURTYARD).east);
const NORTH = getEdges(COURTYARD).north;
const COLUMN_COUNT = Math.round((EAST - WEST) / CELL_SIZE) + 1;
const ROW_COUNT = Math.round((getEdges(FOREST).south - NORTH) / CELL_SIZE) + 1;

export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

/** Border cells are never open, so these index offsets cannot wrap round a row. */
export const NEIGHBOURS = [-1, 0, 1]
  .flatMap((row) =>
    [-1, 0, 1].map((column) => ({
      offset: row * COLUMN_COUNT + column,
      cost: Math.hypot(row, column) * CELL_SIZE,
    })),
  )
  .filter(({ offset }) => offset !== 0);

const clearanceCache = new Float32Array(CELL_COUNT).fill(Infinity);

export function getCellCentre(cell: number): Point {
  return {
    x: WEST + (cell % COLUMN_COUNT) * CELL_SIZE,
    z: NORTH + Math.floor(cell / COLUMN_COUNT) * CELL_SIZE,
  };
}

export function isCellOpen(cell: number): boolean {
  if (clearanceCache[cell] === Infinity) {
    const { x, z } = getCellCentre(cell);
    clearanceCache[cell] = getClearance(x, z);
  }
  return clearanceCache[cell]! >= CELL_CLEARANCE;
}

function getRingCells(centreColumn: number, centreRow: number, radius: number): number[] {
  const cells: number[] = [];
  for (let row = centreRow - radius; row <= centreRow + radius; row++) {
    const stride = Math.abs(row - centreRow) === radius ? 1 : 2 * radius;
    for (let column = centreColumn - radius; column <= centreColumn + radius; column += stride) {
      if (row >= 0 && row < ROW_COUNT && column >= 0 && column < COLUMN_COUNT)
        cells.push(row * COLUMN_COUNT + column);
    }
  }
  return cells;
}

/** Searches outwards from `point` for an open cell whose centre passes `predicate`. */
export function findNearestOpenCell(
  point: Point,
  predicate: (centre: Point) => boolean = () => true,
): number | undefined {
  const column = clamp(Math.round((point.x - WEST) / CELL_SIZE), 0, COLUMN_COUNT - 1);
  const row = clamp(Math.round((point.z - NORTH) / CELL_SIZE), 0, ROW_COUNT - 1);
  const getCellDistance = (cell: number) => getDistance(point, getCellCentre(cell));
  for (let radius = 0; radius < COLUMN_COUNT; radius++) {
    const nearest = getRingCells(column, row, radius)
      .filter(isCellOpen)
      .sort((left, right) => getCellDistance(left) - getCellDistance(right))
      .find((cell) => predicate(getCellCentre(cell)));
    if (nearest !== undefined) return nearest;
  }
  return undefined;
}
