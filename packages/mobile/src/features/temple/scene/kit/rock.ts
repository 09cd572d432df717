import type { Random } from "../../lib/createRandom";
import { smoothstep } from "../../lib/interpolation";
import { mixColors } from "../color";
import { addGrid } from "../geometry/curvedSurfaces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { FULL_TURN, type Vector } from "../geometry/vector";
import { createSurface } from "./surfaces";

type Rock = { base: Vector; radius: number; height: number; mossFraction: number };

const PROFILE = [
  [0.9, -0.25],
  [1, 0.35],
  [0.7, 0.88],
  [0.01, 1],
] as const;
const MOSS = 0x6f9046;

/** An irregular boulder, with moss where it faces the sky. */
export function addRock(
  mesh: MeshBuilder,
  { base, radius, height, mossFraction }: Rock,
  random: Random,
): void {
  const sideCount = radius > 0.55 ? 7 : 5;
  const rotation = random(0, FULL_TURN);
  const stone = mixColors(0x8f918c, 0xbfb7a6, random());
  const sideRadii = Array.from({ length: sideCount }, () => radius * random(0.78, 1.15));
  const rings = PROFILE.map((level) => {
    const ring = sideRadii.map((sideRadius, side): Vector => {
      const angle = rotation + ((side + random(-0.2, 0.2)) / sideCount) * FULL_TURN;
      const y = (level[1] + random(-0.14, 0.14) * level[0]) * height;
      return [
        base[0] + Math.sin(angle) * sideRadius * level[0],
        base[1] + y,
        base[2] + Math.cos(angle) * sideRadius * level[0],
      ];
    });
    return ring.concat([ring[0]!]);
  });
  addGrid(mesh, rings, createSurface("granite", stone), {
    isClosed: true,
    repeat: [2, 1],
    getSurface: (_, normal) =>
      createSurface(
        "granite",
        mixColors(stone, MOSS, mossFraction * smoothstep(0.6, 0.95, normal[1])),
      ),
  });
}

/** A pile of wishing stones, as visitors leave beside the path. */
export function addCairn(mesh: MeshBuilder, base: Vector, random: Random): void {
  let y = base[1];
  for (const radius of [0.21, 0.16, 0.12, 0.07]) {
    addRock(
      mesh,
      { base: [base[0], y, base[2]], radius, height: radius * 0.62, mossFraction: 0 },
      random,
    );
    y += radius * 0.66;
  }
}
