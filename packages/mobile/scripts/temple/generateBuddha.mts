// Sculpts the statue as a distance field, and writes a simplified mesh to assets/temple/buddha.json.
import { writeFileSync } from "node:fs";

import { MeshoptEncoder, MeshoptSimplifier } from "meshoptimizer";

import { encodeDeltas } from "../../src/features/temple/scene/geometry/deltaEncoding";
import { addScaled, type Vector } from "../../src/features/temple/scene/geometry/vector";
import { clamp } from "../../src/lib/clamp";
import { BODY } from "./buddha/body";
import { blendFields } from "./buddha/distanceFields";
import { extractSurface, getFieldNormal } from "./buddha/extractSurface";
import { HEAD } from "./buddha/head";

const TRIANGLE_COUNT = 7500;
const CELL_SIZE = 0.0035;
const POSITION_PRECISION = 0.0005;
const SHADING_PRECISION = 0.02;
const OCCLUSION_RANGES = [0.006, 0.014, 0.03, 0.06, 0.1];
const statue = blendFields(0.008, BODY, HEAD);

/** Ambient occlusion: 1 in the open, and less where other surfaces are near. */
function getExposure(point: Vector, normal: Vector): number {
  const fractions = OCCLUSION_RANGES.map((range) =>
    clamp(statue(...addScaled(point, normal, range)) / range, 0, 1),
  );
  return fractions.reduce((sum, fraction) => sum + fraction) / fractions.length;
}

/** The simplification weight: highest for the face, and lowest for the hidden back. */
function getImportance([, y, z]: Vector): number {
  if (z < -0.04) return 0.05;
  return y > 0.66 && y < 0.89 ? 2 : 1;
}

const { points, indices } = extractSurface(
  statue,
  [-0.42, -0.005, -0.2],
  [0.42, 1, 0.36],
  CELL_SIZE,
);
const normals = points.map((point) => getFieldNormal(statue, point, CELL_SIZE));
const weightedNormals = points.flatMap((point, index) =>
  normals[index]!.map((component) => component * getImportance(point)),
);

await MeshoptSimplifier.ready;
const [simplified] = MeshoptSimplifier.simplifyWithAttributes(
  new Uint32Array(indices),
  new Float32Array(points.flat()),
  3,
  new Float32Array(weightedNormals),
  3,
  [0.3, 0.3, 0.3],
  null,
  3 * TRIANGLE_COUNT,
  1,
);
const keptVertices = [...new Set(simplified)];
await MeshoptEncoder.ready;
// This renumbers `simplified` in place so that neighbours have close indices, which keeps deltas small.
const [newIndices] = MeshoptEncoder.reorderMesh(simplified, true, true);
keptVertices.sort((left, right) => newIndices[left]! - newIndices[right]!);

const model = {
  positions: encodeDeltas(
    keptVertices.map((vertex) => points[vertex]!),
    POSITION_PRECISION,
  ),
  normals: encodeDeltas(
    keptVertices.map((vertex) => normals[vertex]!),
    SHADING_PRECISION,
  ),
  exposures: encodeDeltas(
    keptVertices.map((vertex) => [getExposure(points[vertex]!, normals[vertex]!)]),
    SHADING_PRECISION,
  ),
  indices: encodeDeltas(
    Array.from(simplified, (vertex) => [vertex]),
    1,
  ),
};
writeFileSync(new URL("../../assets/temple/buddha.json", import.meta.url), JSON.stringify(model));
