import { expect, it } from "vitest";

import { createWalker } from "./createWalker";
import { intersectGround } from "./intersectGround";

it.each([
  { subject: "the altar", direction: { x: 0, y: -0.13, z: -0.99 } },
  { subject: "a wall", direction: { x: 0.95, y: -0.17, z: -0.26 } },
])("a tap on $subject does not walk the user out of the hall", ({ direction }) => {
  const walker = createWalker();
  walker.jumpTo("main-hall");
  walker.walkTo(intersectGround(walker.camera, direction)!);
  while (walker.isFollowingRoute()) walker.step(0.1);
  expect(walker.getZone()).toBe("main-hall");
});
