import model from "@/assets/temple/buddha.json";

import { lerp, smoothstep } from "../../lib/interpolation";
import { addGrid } from "../geometry/curvedSurfaces";
import { decodeDeltas } from "../geometry/deltaEncoding";
import type { MeshBuilder, Surface } from "../geometry/meshBuilder";
import { FULL_TURN, type Pair, sampleRange } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface } from "../kit/surfaces";
import { createMaterial, type Uniforms } from "../shaders/createMaterial";
import { GILT_PROGRAM } from "../shaders/gilt";
import { BufferAttribute, BufferGeometry, Mesh, Vector3 } from "../three";
import { BUDDHA } from "./altar";
import { HEAD_TO_STATUE } from "./buddhaHead";

// Lengths are in the model's units. scripts/temple/generateBuddha.mts sculpts the gilt body.

type Dome = { y: number; z: number; radius: number; height: number };

const CURLS = createSurface("curls", 0x4c66b0);
const JEWEL = createSurface("plain", 0xffdc70, { gloss: 1 });
const SCALP: Dome = { y: 0.866, z: -0.006, radius: 0.106, height: 0.1 };
/** The hairline's latitude on the scalp in radians, at the brow and behind the ears. */
const HAIRLINE = { front: 0.2, back: -0.75 };
const USHNISHA: Dome = { y: 0.946, z: -0.008, radius: 0.056, height: 0.056 };
const JEWELS: Dome[] = [
  { y: 1.01, z: -0.008, radius: 0.014, height: 0.018 },
  { y: 0.953, z: 0.05, radius: 0.017, height: 0.014 },
];
/** Just short of the pole, where a ring would have no normal. */
const TOP_LATITUDE = 1.55;

/** Adds a closed sheet around the head's axis. `getPoint` returns head coordinates. */
function addHeadpiece(
  mesh: MeshBuilder,
  surface: Surface,
  repeat: Pair,
  getPoint: (angle: number, rise: number) => Vector3,
): void {
  const rows = sampleRange(4, (rise) =>
    sampleRange(repeat[0] + 4, (turn) =>
      getPoint(turn * FULL_TURN, rise)
        .applyMatrix4(HEAD_TO_STATUE)
        .multiplyScalar(BUDDHA.scale)
        .toArray(),
    ),
  );
  addGrid(mesh, rows, surface, { isClosed: true, repeat });
}

function getDomePoint(
  { y, z, radius, height }: Dome,
  angle: number,
  startLatitude: number,
  rise: number,
): Vector3 {
  const latitude = lerp(startLatitude, TOP_LATITUDE, rise);
  const ringRadius = Math.cos(latitude) * radius;
  return new Vector3(
    Math.sin(angle) * ringRadius,
    y + Math.sin(latitude) * height,
    z + Math.cos(angle) * ringRadius,
  );
}

/** Blue-black curls and the ushnisha, with the two jewels that Korean statues have. */
export function addBuddhaHair({ mesh }: Builders): void {
  mesh.withPlacement(BUDDHA, () => {
    addHeadpiece(mesh, CURLS, [18, 3], (angle, rise) => {
      const hairline = lerp(HAIRLINE.back, HAIRLINE.front, smoothstep(-0.6, 0.75, Math.cos(angle)));
      return getDomePoint(SCALP, angle, hairline, rise);
    });
    addHeadpiece(mesh, CURLS, [9, 2], (angle, rise) => getDomePoint(USHNISHA, angle, 0, rise));
    for (const jewel of JEWELS)
      addHeadpiece(mesh, JEWEL, [3, 1], (angle, rise) => getDomePoint(jewel, angle, -0.8, rise));
  });
}

/** Shakyamuni in the lotus posture, touching the earth with his right hand. */
export function createBuddha(uniforms: Uniforms): Mesh {
  const geometry = new BufferGeometry()
    .setAttribute("position", new BufferAttribute(decodeDeltas(model.positions), 3))
    .setAttribute("normal", new BufferAttribute(decodeDeltas(model.normals), 3))
    .setAttribute("exposure", new BufferAttribute(decodeDeltas(model.exposures), 1))
    .setIndex(new BufferAttribute(new Uint16Array(decodeDeltas(model.indices)), 1));
  const mesh = new Mesh(geometry, createMaterial(GILT_PROGRAM, uniforms));
  mesh.position.set(BUDDHA.x, BUDDHA.y, BUDDHA.z);
  mesh.scale.setScalar(BUDDHA.scale);
  return mesh;
}
