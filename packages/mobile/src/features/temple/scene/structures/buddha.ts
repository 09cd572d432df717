import { BufferAttribute, BufferGeometry, Mesh } from "three";

import model from "@/assets/temple/buddha.json";

import { smoothstep } from "../../lib/interpolation";
import { addGrid, addLathe, type Profile, scaleProfile } from "../geometry/curvedSurfaces";
import { addDisc } from "../geometry/faces";
import { addScaled, FULL_TURN, ORIGIN, sampleRange } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface, SURFACES } from "../kit/surfaces";
import { createMaterial, type Uniforms } from "../shaders/createMaterial";
import { GILT_PROGRAM } from "../shaders/gilt";
import { BUDDHA } from "./altar";

// Lengths are in the model's units. scripts/temple/generateBuddha.mts sculpts the gilt body.

const CURLS = createSurface("curls", 0x4a5c8c);
const SCALP = { y: 0.868, z: -0.002, radiusX: 0.103, radiusY: 0.1, radiusZ: 0.11 };
/** The hairline's latitude on the scalp in radians, at the brow and behind the ears. */
const HAIRLINE = { front: 0.2, back: -0.75 };
const USHNISHA: Profile = [
  [0.06, 0.94],
  [0.056, 0.975],
  [0.04, 1],
  [0.012, 1.012],
];
const CROWN_JEWEL: Profile = [
  [0.016, 1.006],
  [0.018, 1.022],
  [0.011, 1.036],
  [0.001, 1.04],
];

/** Blue-black curls and the ushnisha, with the two jewels that Korean statues have. */
export function addBuddhaHair({ mesh }: Builders): void {
  const rows = sampleRange(6, (rise) =>
    sampleRange(24, (turn) => {
      const angle = turn * FULL_TURN;
      const hairline =
        HAIRLINE.back + (HAIRLINE.front - HAIRLINE.back) * smoothstep(-0.6, 0.75, Math.cos(angle));
      const latitude = hairline + (1.3 - hairline) * rise;
      const ring = Math.cos(latitude);
      return addScaled(
        ORIGIN,
        [
          Math.sin(angle) * ring * SCALP.radiusX,
          SCALP.y + Math.sin(latitude) * SCALP.radiusY,
          SCALP.z + Math.cos(angle) * ring * SCALP.radiusZ,
        ],
        BUDDHA.scale,
      );
    }),
  );
  mesh.withPlacement(BUDDHA, () => {
    addGrid(mesh, rows, CURLS, { isClosed: true, repeat: [18, 3] });
    addLathe(mesh, ORIGIN, scaleProfile(USHNISHA, BUDDHA.scale), 12, CURLS, { repeat: [9, 2] });
    addLathe(mesh, ORIGIN, scaleProfile(CROWN_JEWEL, BUDDHA.scale), 8, SURFACES.brass);
    addDisc(
      mesh,
      addScaled(ORIGIN, [0, 0.942, 0.082], BUDDHA.scale),
      0.014 * BUDDHA.scale,
      10,
      SURFACES.brass,
    );
  });
}

/** Shakyamuni in the lotus posture, touching the earth with his right hand. */
export function createBuddha(uniforms: Uniforms): Mesh {
  const geometry = new BufferGeometry()
    .setAttribute("position", new BufferAttribute(new Float32Array(model.positions), 3))
    .setAttribute("normal", new BufferAttribute(new Float32Array(model.normals), 3))
    .setAttribute("exposure", new BufferAttribute(new Float32Array(model.exposures), 1))
    .setIndex(model.indices);
  const mesh = new Mesh(geometry, createMaterial(GILT_PROGRAM, uniforms));
  mesh.position.set(BUDDHA.x, BUDDHA.y, BUDDHA.z);
  mesh.scale.setScalar(BUDDHA.scale);
  return mesh;
}
