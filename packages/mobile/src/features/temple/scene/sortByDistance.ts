import type { Point } from "../lib/planGeometry";
import type { Object3D } from "./three";

function isNearer(left: Point, right: Point, origin: Point): boolean {
  return (
    (left.x - origin.x) ** 2 + (left.z - origin.z) ** 2 <
    (right.x - origin.x) ** 2 + (right.z - origin.z) ** 2
  );
}

/** Orders `objects` from far to near in place. `Array.prototype.sort` would allocate a copy. */
export function sortByDistance(objects: Object3D[], origin: Point): void {
  for (let unsortedIndex = 1; unsortedIndex < objects.length; unsortedIndex++) {
    const object = objects[unsortedIndex]!;
    let index = unsortedIndex;
    while (index > 0 && isNearer(objects[index - 1]!.position, object.position, origin)) {
      objects[index] = objects[index - 1]!;
      index--;
    }
    objects[index] = object;
  }
}
