import { SIDES } from "../../data/sitePlan";
import { type HexColor, mixColors } from "../color";
import { addTube } from "../geometry/curvedSurfaces";
import { addScaled, lerpVectors, sampleRange, subtract, UP, type Vector } from "../geometry/vector";
import { LANTERN_ASPECT } from "../textures/lanterns";
import type { Builders } from "./builders";
import { SURFACES } from "./surfaces";
import { LINTEL_HEIGHT, type TimberFrame } from "./timberFrame";

/** A pink lotus, or a round lantern of the given colour. */
export type LanternStyle = "lotus" | HexColor;

export const FIVE_COLORS: LanternStyle[] = [0xff6a58, 0xffd454, 0x74cf86, 0x78aef5, 0xff9ec0];

const LANTERN_WIDTH = 0.46;
const LANTERN_SPACING = 0.72;
const SAG_PER_METRE = 0.055;
const LOTUS_GLOW = 0xff8fa0;

export function addPaperLantern({ sprites }: Builders, hook: Vector, style: LanternStyle): void {
  const height = LANTERN_WIDTH * LANTERN_ASPECT;
  sprites.addSprite({
    centre: addScaled(hook, UP, -0.48 * height),
    width: LANTERN_WIDTH,
    height,
    pattern: style === "lotus" ? "lotusLantern" : "roundLantern",
    color: style === "lotus" ? 0xffffff : style,
    glow: 1,
    sway: 0.012,
  });
}

/** A lantern with a halo after dark. */
export function addGlowingLantern(builders: Builders, hook: Vector, style: LanternStyle): void {
  addPaperLantern(builders, hook, style);
  const color = mixColors(style === "lotus" ? LOTUS_GLOW : style, 0xff7a20, 0.6);
  builders.glows.addSprite({
    centre: addScaled(hook, UP, -0.28),
    width: 1.5,
    height: 1.5,
    color,
    glow: 0.3,
  });
}

/** A sagging cord, hung with `styles` in rotation. */
export function addLanternString(
  builders: Builders,
  from: Vector,
  to: Vector,
  styles: LanternStyle[],
  addLantern = addGlowingLantern,
): void {
  const length = Math.hypot(...subtract(to, from));
  const getPoint = (fraction: number) =>
    addScaled(
      lerpVectors(from, to, fraction),
      UP,
      -4 * fraction * (1 - fraction) * length * SAG_PER_METRE,
    );
  const path = sampleRange(5, getPoint);
  addTube(builders.mesh, { path, radii: path.map(() => 0.011), sideCount: 3 }, SURFACES.cord);
  const lanternCount = Math.round(length / LANTERN_SPACING);
  for (let index = 0; index < lanternCount; index++) {
    addLantern(builders, getPoint((index + 0.5) / lanternCount), styles[index % styles.length]!);
  }
}

/** A pair of lotus lanterns under the front lintel of the frame that `mesh` is placed at. */
export function addEaveLanterns(
  builders: Builders,
  { width, depth, pillarHeight }: TimberFrame,
): void {
  for (const side of SIDES) {
    const hook = builders.mesh.toSitePoint([
      side * (width / 2 - 0.62),
      pillarHeight - LINTEL_HEIGHT,
      depth / 2,
    ]);
    addGlowingLantern(builders, hook, "lotus");
  }
}
