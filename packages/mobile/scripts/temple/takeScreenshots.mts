// Renders views of the temple to PNG files without Metro. docs/temple.md lists the options.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { type Viewpoint, VIEWPOINTS } from "../../src/features/temple/data/places";
import { EYE_HEIGHT } from "../../src/features/temple/lib/navigation/cameraRig";
import { getGroundHeight } from "../../src/features/temple/lib/navigation/ground";
import { createFrameState, type FrameState } from "../../src/features/temple/scene/frameState";
import { ZONE_IDS, type ZoneId } from "../../src/lib/zones";
import { openScenePage } from "./openScenePage.mts";

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: "string", default: "test-results/temple" },
    hours: { type: "string", default: "6,12,18,22" },
    size: { type: "string", default: "390x780" },
    frame: { type: "string", default: "{}" },
  },
});

/** `view` is a zone id, or "at:x,z,yaw,pitch". */
function parseView(view: string): Viewpoint {
  if (view in VIEWPOINTS) return VIEWPOINTS[view as ZoneId];
  if (!view.startsWith("at:"))
    throw new Error(`view "${view}" is neither a zone id nor "at:x,z,yaw,pitch"`);
  const [x = 0, z = 0, yaw = 0, pitch = 0] = view.slice("at:".length).split(",").map(Number);
  return { x, z, yaw, pitch };
}

const views = (positionals.length > 0 ? positionals : ZONE_IDS).map((name) => ({
  name,
  viewpoint: parseView(name),
}));
const [width, height] = options.size.split("x").map(Number);
const { entry, close } = await openScenePage<typeof import("./screenshotPage")>(
  new URL("screenshotPage.ts", import.meta.url),
);
mkdirSync(options.output, { recursive: true });

for (const localHour of options.hours.split(",").map(Number)) {
  for (const { name, viewpoint } of views) {
    const camera = { ...viewpoint, y: getGroundHeight(viewpoint.x, viewpoint.z) + EYE_HEIGHT };
    const frame: FrameState = {
      ...createFrameState(camera),
      localHour,
      ...JSON.parse(options.frame),
    };
    const png = await entry.evaluate(({ renderPng }, args) => renderPng(...args), [
      frame,
      width!,
      height!,
    ] as const);
    writeFileSync(
      path.join(options.output, `${name.replace(":", "_")}-${localHour}.png`),
      png,
      "base64",
    );
  }
}
await close();
