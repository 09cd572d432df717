import { SIDES } from "../../data/sitePlan";
import { addLathe, addTube, type Profile } from "../geometry/curvedSurfaces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { sampleRange, type Vector } from "../geometry/vector";
import { createSurface, SURFACES } from "../kit/surfaces";

// Each part is built around the point that it hangs from, with the log's axis along z.

const BELL = { height: 2.35, hookLength: 0.85 };
/** Evenly spaced in height, so that the relief is not distorted. */
const BELL_PROFILE: Profile = [0.86, 0.88, 0.9, 0.9, 0.88, 0.84, 0.78, 0.7, 0.58].map(
  (radius, ring) => [radius, (BELL.height * ring) / 8],
);
const BRONZE = createSurface("bellRelief", 0xb0c09c, { gloss: 0.5 });
const PLAIN_BRONZE = createSurface("plain", 0x74866a, { gloss: 0.5 });

export const BELL_RADIUS = 0.9;
/** `gap` separates the resting log from the bell. */
export const LOG = { length: 1.15, radius: 0.17, ropeLength: 2.4, ropeSpacing: 0.7, gap: 0.26 };

export function addGreatBell(mesh: MeshBuilder): void {
  const crownY = -BELL.hookLength;
  const mouth: Vector = [0, crownY - BELL.height, 0];
  addLathe(mesh, mouth, [...BELL_PROFILE, [0.01, BELL.height + 0.1]], 20, BRONZE, {
    repeat: [4, 1],
  });
  // A Korean bell hangs from one arched dragon, beside a sound tube.
  const dragon = sampleRange(6, (fraction): Vector => [
    0,
    crownY + 0.46 * Math.sin(fraction * Math.PI),
    0.08 + 0.28 * Math.cos(fraction * Math.PI),
  ]);
  addTube(
    mesh,
    { path: dragon, radii: [0.16, 0.11, 0.08, 0.08, 0.08, 0.07, 0.07], sideCount: 6 },
    PLAIN_BRONZE,
  );
  addLathe(
    mesh,
    [0, crownY, -0.3],
    [
      [0.08, 0],
      [0.08, 0.45],
      [0.11, 0.55],
    ],
    6,
    PLAIN_BRONZE,
  );
  addLathe(
    mesh,
    [0, crownY + 0.4, 0.04],
    [
      [0.04, 0],
      [0.04, BELL.hookLength - 0.4],
    ],
    4,
    SURFACES.cord,
  );
}

export function addStrikingLog(mesh: MeshBuilder): void {
  const { length, radius } = LOG;
  const path = [-1, -0.97, 0.97, 1].map((fraction): Vector => [0, 0, (fraction * length) / 2]);
  addTube(
    mesh,
    { path, radii: [0.001, radius, radius, 0.001], sideCount: 10 },
    createSurface("planks", 0xf4d4a0),
  );
  for (const side of SIDES) {
    const band = [-0.04, 0.04].map((offset): Vector => [
      0,
      0,
      (side * LOG.ropeSpacing) / 2 + offset,
    ]);
    addTube(
      mesh,
      { path: band, radii: [radius + 0.012, radius + 0.012], sideCount: 10 },
      SURFACES.cord,
    );
  }
}

export function addLogRope(mesh: MeshBuilder): void {
  addLathe(
    mesh,
    [0, -LOG.ropeLength, 0],
    [
      [0.02, 0],
      [0.02, LOG.ropeLength],
    ],
    4,
    createSurface("plain", 0xcbb68c),
  );
}
