import { BRIDGE, STREAM } from "../../data/sitePlan";
import { getBridgeDeckHeight } from "../../lib/navigation/ground";
import { dimColor } from "../color";
import { addBeam, addBox } from "../geometry/boxes";
import { addGrid, addLathe } from "../geometry/curvedSurfaces";
import { addFace } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { addScaled, QUARTER_TURN, sampleRange, UP, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { SURFACES } from "../kit/surfaces";

// In the local frame the bridge spans x, and one face is at +z.

const ARCH = { radius: 2, ringThickness: 0.42, stoneCount: 13, springY: STREAM.waterLevel - 0.15 };
const FACE_Z = BRIDGE.width / 2;
const HALF_SPAN = BRIDGE.depth / 2;
const POST = { width: 0.22, height: 0.72, bayCount: 6 };

function getDeckPoint(x: number, z: number): Vector {
  return [x, getBridgeDeckHeight(BRIDGE.z + x) + 0.02, z];
}

function getArchPoint(stone: number, radius: number, z: number): Vector {
  const angle = (stone / ARCH.stoneCount) * Math.PI;
  return [-Math.cos(angle) * radius, ARCH.springY + Math.sin(angle) * radius, z];
}

/** Wedge stones with their half of the vault, and the rubble wall above and beside them. */
function addArchFace(mesh: MeshBuilder): void {
  const outerRadius = ARCH.radius + ARCH.ringThickness;
  const ringZ = FACE_Z + 0.03;
  const addWall = (left: Vector, right: Vector) =>
    addFace(
      mesh,
      [left, right, getDeckPoint(right[0], FACE_Z), getDeckPoint(left[0], FACE_Z)],
      SURFACES.rubble,
    );
  for (let stone = 0; stone < ARCH.stoneCount; stone++) {
    const surface = {
      ...SURFACES.granite,
      color: dimColor(SURFACES.granite.color, stone % 2 ? 0.86 : 1),
    };
    const innerLeft = getArchPoint(stone, ARCH.radius, ringZ);
    const innerRight = getArchPoint(stone + 1, ARCH.radius, ringZ);
    addFace(
      mesh,
      [
        innerLeft,
        innerRight,
        getArchPoint(stone + 1, outerRadius, ringZ),
        getArchPoint(stone, outerRadius, ringZ),
      ],
      surface,
    );
    addFace(
      mesh,
      [
        getArchPoint(stone, ARCH.radius, 0),
        getArchPoint(stone + 1, ARCH.radius, 0),
        innerRight,
        innerLeft,
      ],
      surface,
      { brightness: [0.5, 0.5, 0.8, 0.8] },
    );
    addWall(
      getArchPoint(stone, outerRadius - 0.1, FACE_Z),
      getArchPoint(stone + 1, outerRadius - 0.1, FACE_Z),
    );
  }
  addWall([-HALF_SPAN, ARCH.springY, FACE_Z], [0.1 - outerRadius, ARCH.springY, FACE_Z]);
  addWall([outerRadius - 0.1, ARCH.springY, FACE_Z], [HALF_SPAN, ARCH.springY, FACE_Z]);
}

function addParapet(mesh: MeshBuilder): void {
  const { granite } = SURFACES;
  const feet = sampleRange(POST.bayCount, (fraction) =>
    getDeckPoint((2 * fraction - 1) * (HALF_SPAN - 0.1), FACE_Z - 0.1),
  );
  feet.forEach((foot, index) => {
    addBox(mesh, addScaled(foot, UP, -0.1), [POST.width, POST.height + 0.1, POST.width], granite);
    addLathe(
      mesh,
      addScaled(foot, UP, POST.height),
      [
        [0.05, 0],
        [0.11, 0.09],
        [0.005, 0.24],
      ],
      6,
      granite,
    );
    const next = feet[index + 1];
    if (!next) return;
    addBeam(mesh, foot, next, {
      width: 0.36,
      height: 0.2,
      side: granite,
      top: granite,
      bottom: granite,
    });
    addBeam(mesh, addScaled(foot, UP, 0.52), addScaled(next, UP, 0.52), {
      width: 0.12,
      height: 0.12,
      side: granite,
      top: granite,
    });
  });
}

/** Hongyegyo: a single rainbow arch. */
export function addStoneBridge({ mesh, siteMap }: Builders): void {
  for (const yaw of [QUARTER_TURN, -QUARTER_TURN]) {
    mesh.withPlacement({ ...BRIDGE, yaw }, () => {
      addArchFace(mesh);
      addParapet(mesh);
    });
  }
  mesh.withPlacement({ ...BRIDGE, yaw: QUARTER_TURN }, () => {
    const deck = sampleRange(12, (fraction) =>
      [-FACE_Z, FACE_Z].map((z) => getDeckPoint((2 * fraction - 1) * HALF_SPAN, z)),
    );
    addGrid(mesh, deck, SURFACES.terracePaving, { repeat: [1, 3] });
  });
  siteMap.paintArea("lamplight", BRIDGE, 4.5, 0.5);
}
