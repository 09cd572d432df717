import {
  addScaled,
  normalize,
  type Vector,
} from "../../../src/features/temple/scene/geometry/vector";
import type { Field } from "./distanceFields";

const AXES: Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** A larger `step` gives smoother normals. */
export function getFieldNormal(field: Field, point: Vector, step: number): Vector {
  const [x, y, z] = AXES.map(
    (axis) => field(...addScaled(point, axis, step)) - field(...addScaled(point, axis, -step)),
  );
  return normalize([x!, y!, z!]);
}

/** Surface nets: one vertex in each cell that the surface crosses, and one quad for each crossed edge. */
export function extractSurface(field: Field, minimum: Vector, maximum: Vector, cellSize: number) {
  const points: Vector[] = [];
  const indices: number[] = [];
  const vertexByCell = new Map<string, number>();
  const sampleField = (node: Vector) => field(...addScaled(minimum, node, cellSize));

  function getVertex(cell: Vector): number {
    const key = cell.join();
    if (!vertexByCell.has(key)) {
      const centre = addScaled(minimum, addScaled(cell, [0.5, 0.5, 0.5]), cellSize);
      const distance = Math.max(Math.min(field(...centre), cellSize), -cellSize);
      vertexByCell.set(key, points.length);
      points.push(addScaled(centre, getFieldNormal(field, centre, cellSize / 2), -distance));
    }
    return vertexByCell.get(key)!;
  }

  function addCrossings(node: Vector, isInside: boolean): void {
    AXES.forEach((axis, index) => {
      const isNeighbourInside = sampleField(addScaled(node, axis)) < 0;
      if (isNeighbourInside === isInside) return;
      const uAxis = AXES[(index + 1) % 3]!;
      const vAxis = AXES[(index + 2) % 3]!;
      const quad = [
        node,
        addScaled(node, uAxis, -1),
        addScaled(addScaled(node, uAxis, -1), vAxis, -1),
        addScaled(node, vAxis, -1),
      ].map(getVertex);
      if (!isInside) quad.reverse();
      indices.push(...[0, 1, 2, 0, 2, 3].map((corner) => quad[corner]!));
    });
  }

  const [columnCount, rowCount, sliceCount] = maximum.map(
    (end, axis) => (end - minimum[axis]!) / cellSize,
  );
  for (let column = 0; column < columnCount!; column++) {
    for (let row = 0; row < rowCount!; row++) {
      for (let slice = 0; slice < sliceCount!;) {
        const distanceInCells = sampleField([column, row, slice]) / cellSize;
        // Displaced fields overestimate distance, hence the wide margins.
        if (Math.abs(distanceInCells) < 6) addCrossings([column, row, slice], distanceInCells < 0);
        slice += Math.max(Math.floor(Math.abs(distanceInCells) / 3) - 1, 1);
      }
    }
  }
  return { points, indices };
}
