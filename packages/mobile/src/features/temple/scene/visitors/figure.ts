import { SIDES } from "../../data/sitePlan";
import type { Posture } from "../../lib/visitorTimeline";
import { dimColor, type HexColor } from "../color";
import { addLathe, addTube, type Profile } from "../geometry/curvedSurfaces";
import { createMeshBuilder, type MeshBuilder } from "../geometry/meshBuilder";
import { addScaled, lerpVectors, type Vector } from "../geometry/vector";
import { createSurface, SURFACES } from "../kit/surfaces";
import { BufferGeometry, Sphere, Vector3 } from "../three";
import { getLimbs, type Skeleton, SKELETONS } from "./skeletons";

/** `overgarment` is a lay visitor's long waistcoat, or a monk's kasaya, which covers the left arm. */
export type Outfit = {
  robe: HexColor;
  overgarment: HexColor;
  leftSleeve: HexColor;
  hair: HexColor;
  hasLantern: boolean;
};

const SKIN = createSurface("plain", 0xe2b896);
const WHITE_COTTON = createSurface("plain", 0xeee8da);
const LANTERN: Profile = [
  [0.03, 0],
  [0.08, 0.045],
  [0.085, 0.11],
  [0.035, 0.165],
  [0.002, 0.18],
];
/** One colour for each ring, brightest where the flame is. */
const LANTERN_PAPER = [0xd8602c, 0xffd070, 0xfff0b0, 0xf09038, 0x803820].map((color) =>
  createSurface("plain", color, { glow: 1 }),
);
const LANTERN_CORD: Profile = [
  [0.004, 0.17],
  [0.004, 0.3],
];
/** [position from neck to crown, radius] */
const HEAD = [
  [-0.1, 0.045],
  [0.14, 0.052],
  [0.34, 0.092],
  [0.62, 0.104],
  [0.88, 0.072],
  [1, 0.004],
] as const;
const BOUNDS = new Sphere(new Vector3(0, 0.8, 0), 1.2);

function addLimbs(mesh: MeshBuilder, skeleton: Skeleton, side: number, outfit: Outfit): void {
  const robe = createSurface("plain", outfit.robe);
  const { elbow, wrist, fingertip, knee, ankle, toe } = getLimbs(skeleton, side);
  const chest = lerpVectors(skeleton.hip, skeleton.neck, 0.82);
  const shoulder = addScaled(chest, [side * 0.15, 0, 0]);
  const collar = addScaled(lerpVectors(chest, skeleton.neck, 0.6), [side * 0.08, 0, 0]);
  const cuff = addScaled(lerpVectors(elbow, wrist, 0.8), [0, -0.035, 0]);
  const sleeve = side > 0 ? createSurface("plain", outfit.leftSleeve) : robe;
  addTube(
    mesh,
    {
      path: [collar, shoulder, elbow, cuff, wrist],
      radii: [0.03, 0.066, 0.092, 0.115, 0.03],
      sideCount: 6,
    },
    sleeve,
  );
  addTube(mesh, { path: [wrist, fingertip], radii: [0.036, 0.014], sideCount: 4 }, SKIN);
  const thigh = addScaled(skeleton.hip, [side * 0.07, -0.04, 0]);
  addTube(
    mesh,
    {
      path: [thigh, knee, lerpVectors(knee, ankle, 0.75), ankle],
      radii: [0.09, 0.1, 0.09, 0.04],
      sideCount: 5,
    },
    robe,
  );
  addTube(
    mesh,
    {
      path: [lerpVectors(ankle, toe, -0.3), ankle, toe],
      radii: [0.01, 0.055, 0.025],
      sideCount: 4,
    },
    WHITE_COTTON,
  );
}

function addHandLantern(mesh: MeshBuilder, base: Vector): void {
  addLathe(mesh, base, LANTERN, 7, LANTERN_PAPER[0]!, {
    getSurface: (rowFraction) => LANTERN_PAPER[rowFraction * (LANTERN.length - 1)]!,
  });
  addLathe(mesh, base, LANTERN_CORD, 3, SURFACES.cord);
}

function createPostureGeometry(skeleton: Skeleton, outfit: Outfit): BufferGeometry {
  const mesh = createMeshBuilder();
  const { hem, hip, neck, crown } = skeleton;
  const spine = [0, 0.4, 0.8, 0.96, 1.04].map((fraction) => lerpVectors(hip, neck, fraction));
  addTube(
    mesh,
    {
      path: [hem, ...spine],
      radii: [0.29, 0.21, 0.185, 0.18, 0.09, 0.05],
      sideCount: 10,
      flattening: 0.76,
    },
    WHITE_COTTON,
    {
      // Darker towards the hem, with a white collar.
      getSurface: (rowFraction) =>
        rowFraction === 1
          ? WHITE_COTTON
          : createSurface("plain", dimColor(outfit.overgarment, 0.76 + 0.3 * rowFraction)),
    },
  );
  addTube(
    mesh,
    {
      path: HEAD.map(([fraction]) => lerpVectors(neck, crown, fraction)),
      radii: HEAD.map(([, radius]) => radius),
      sideCount: 10,
    },
    SKIN,
    {
      getSurface: (rowFraction, normal) =>
        rowFraction > (normal[2] > 0.4 ? 0.7 : 0.3) ? createSurface("plain", outfit.hair) : SKIN,
    },
  );
  for (const side of SIDES) addLimbs(mesh, skeleton, side, outfit);
  if (outfit.hasLantern) addHandLantern(mesh, skeleton.lantern);
  return mesh.createGeometry();
}

export type Figure = ReturnType<typeof createFigure>;

/** Every posture has the same topology, so any two can be paired for the vertex shader to blend. */
export function createFigure(outfit: Outfit) {
  const postures = Object.keys(SKELETONS) as Posture[];
  const shapes = postures.map((posture) => createPostureGeometry(SKELETONS[posture], outfit));
  const standing = shapes[postures.indexOf("stand")]!;
  const transitions = shapes.map((from) =>
    shapes.map((to) => {
      const geometry = new BufferGeometry().setIndex(standing.index);
      geometry.attributes = {
        ...standing.attributes,
        position: from.getAttribute("position"),
        normal: from.getAttribute("normal"),
        nextPosition: to.getAttribute("position"),
        nextNormal: to.getAttribute("normal"),
      };
      geometry.boundingSphere = BOUNDS;
      return geometry;
    }),
  );
  return {
    getTransition: (from: Posture, to: Posture) =>
      transitions[postures.indexOf(from)]![postures.indexOf(to)]!,
    dispose: () => transitions.flat().forEach((geometry) => geometry.dispose()),
  };
}
