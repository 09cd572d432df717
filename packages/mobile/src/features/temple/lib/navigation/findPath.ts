import FlatQueue from "flatqueue";

import { getDistance, type Point } from "../planGeometry";
import { isSegmentWalkable } from "./collision";
import {
  CELL_COUNT,
  findNearestOpenCell,
  getCellCentre,
  isCellOpen,
  NEIGHBOURS,
} from "./navigationGrid";

/** Above 1, A* visits far fewer cells. Straightening removes most of the resulting detours. */
const HEURISTIC_WEIGHT = 1.4;

/** A* over the grid. An enclosed goal yields the path to the closest cell that can be reached. */
function searchGrid(startCell: number, goalCell: number): Point[] {
  const goal = getCellCentre(goalCell);
  const costs = new Float32Array(CELL_COUNT).fill(Infinity);
  const parents = new Int32Array(CELL_COUNT).fill(-1);
  const visited = new Uint8Array(CELL_COUNT);
  const frontier = new FlatQueue<number>();
  let closest = { cell: startCell, distance: getDistance(getCellCentre(startCell), goal) };
  costs[startCell] = 0;
  frontier.push(startCell, 0);

  while (frontier.length > 0 && closest.distance > 0) {
    const cell = frontier.pop()!;
    if (visited[cell]) continue;
    visited[cell] = 1;
    for (const { offset, cost } of NEIGHBOURS) {
      const neighbour = cell + offset;
      const neighbourCost = costs[cell]! + cost;
      if (visited[neighbour] || neighbourCost >= costs[neighbour]! || !isCellOpen(neighbour))
        continue;
      costs[neighbour] = neighbourCost;
      parents[neighbour] = cell;
      const distance = getDistance(getCellCentre(neighbour), goal);
      if (distance < closest.distance) closest = { cell: neighbour, distance };
      frontier.push(neighbour, neighbourCost + distance * HEURISTIC_WEIGHT);
    }
  }

  const points: Point[] = [];
  for (let cell = closest.cell; cell >= 0; cell = parents[cell]!) points.push(getCellCentre(cell));
  return points.reverse();
}

/** Drops each point that a straight segment can skip. */
function straightenPath(start: Point, points: Point[]): Point[] {
  let anchor = start;
  return points.filter((point, index) => {
    const next = points[index + 1];
    if (next && isSegmentWalkable(anchor, next)) return false;
    anchor = point;
    return true;
  });
}

/** Waypoints after `start` that end at `target`, or at the nearest walkable point. */
export function findPath(start: Point, target: Point): Point[] {
  if (isSegmentWalkable(start, target)) return [target];
  const startCell = findNearestOpenCell(start, (centre) => isSegmentWalkable(start, centre));
  const goalCell = findNearestOpenCell(target);
  if (startCell === undefined || goalCell === undefined) return [];
  const points = searchGrid(startCell, goalCell);
  if (isSegmentWalkable(points[points.length - 1]!, target)) points.push(target);
  return straightenPath(start, points);
}
