import { BOULDERS } from "../../data/garden";
import { BRIDGE, getStreamZ, SIDES, STREAM } from "../../data/sitePlan";
import { createRandom } from "../../lib/createRandom";
import type { Builders } from "../kit/builders";
import { addCairn, addRock } from "../kit/rock";
import { getTerrainHeight } from "./terrain";

const STREAM_X_RANGE = { west: -26, east: 20 };

export function addRocks({ mesh, siteMap }: Builders): void {
  const random = createRandom(23);
  for (const boulder of BOULDERS) {
    const { x, z, radius } = boulder;
    const y = getTerrainHeight(x, z);
    const height = radius * 0.85;
    addRock(mesh, { base: [x, y, z], radius, height, mossFraction: 0.7 }, random);
    if (radius < 0.75) addCairn(mesh, [x, y + height, z], random);
    siteMap.paintArea("contactShade", boulder, radius * 2.2, 0.6);
  }

  for (const side of SIDES) {
    for (
      let x = STREAM_X_RANGE.west;
      x < STREAM_X_RANGE.east;
      x += random(0.5, 1.2) + Math.abs(x) * 0.06
    ) {
      if (Math.abs(x - BRIDGE.x) < BRIDGE.width / 2 + 0.5) continue;
      const isMidstream = random() < 0.22;
      const z = getStreamZ(x) + side * (isMidstream ? random(0.2, 1.1) : random(1.8, 2.5));
      const radius = isMidstream ? random(0.3, 0.5) : random(0.4, 0.85);
      const y = Math.max(getTerrainHeight(x, z) - 0.35, STREAM.waterLevel - 0.05);
      addRock(
        mesh,
        {
          base: [x, y, z],
          radius,
          height: radius * random(0.7, 1.1),
          mossFraction: random(0, 0.8),
        },
        random,
      );
    }
  }
}
