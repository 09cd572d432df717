import { expect, it } from "vitest";

import { sortByDistance } from "./sortByDistance";
import { Object3D } from "./three";

it.each([[[12, 4, 9, -1]], [[9, 12, 4, -1]], [[-1, 4, 12, 9]]])(
  "orders objects at x = %j from far to near",
  (xPositions) => {
    const objects = xPositions.map((x) => new Object3D().translateX(x));
    sortByDistance(objects, { x: 10, z: 0 });
    expect(objects.map(({ position }) => position.x)).toEqual([-1, 4, 12, 9]);
  },
);
