import { LANTERN_POST_ROWS } from "../../data/garden";
import { COURTYARD_WALLS } from "../../data/obstacles";
import { COURTYARD, COURTYARD_STAIRS, FOREST, HALL_STAIRS, SIDES } from "../../data/sitePlan";
import { createRectangle, getEdges, type Point } from "../../lib/planGeometry";
import { addBox } from "../geometry/boxes";
import { addLathe, addTube } from "../geometry/curvedSurfaces";
import { lerpVectors, QUARTER_TURN, sampleRange, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addCoping } from "../kit/coping";
import {
  addLanternString,
  addPaperLantern,
  FIVE_COLORS,
  type LanternStyle,
} from "../kit/paperLanterns";
import { addStairs } from "../kit/stonework";
import { createSurface, SURFACES } from "../kit/surfaces";

const WALL = { stoneHeight: 0.55, clayHeight: 0.3, thickness: 0.5, copingSpan: 0.9 };
const CLAY = createSurface("granite", 0xdcb67e, { tileSize: 2 });
const POST_HEIGHT = 4.3;
const EVERYDAY_LANTERNS: LanternStyle[] = ["lotus", "lotus", 0xffd470];
const FESTIVAL_STRING_COUNT = 15;
const PAVED_WAY = createRectangle(
  -1.5,
  1.5,
  getEdges(HALL_STAIRS).south,
  getEdges(COURTYARD_STAIRS).north,
);

/** Stone and clay under a tiled coping. On the south side the wall also retains the courtyard. */
function addBoundaryWalls({ mesh, siteMap }: Builders): void {
  const clayY = COURTYARD.level + WALL.stoneHeight;
  for (const wall of COURTYARD_WALLS) {
    const length = wall.width + wall.depth;
    mesh.withPlacement({ ...wall, yaw: wall.width === 0 ? QUARTER_TURN : 0 }, () => {
      addBox(
        mesh,
        [0, FOREST.level, 0],
        [length, clayY - FOREST.level, WALL.thickness],
        SURFACES.rubble,
        { top: null },
      );
      addBox(mesh, [0, clayY, 0], [length, WALL.clayHeight, WALL.thickness], CLAY, { top: null });
      addCoping(mesh, clayY + WALL.clayHeight, length + 0.2, WALL.copingSpan);
    });
    siteMap.stamp("contactShade", wall, 1.5, 0.45);
  }
}

function addPavedWay({ mesh, siteMap }: Builders): void {
  const { x, z, width, depth } = PAVED_WAY;
  addBox(mesh, [x, COURTYARD.level, z], [width, 0.025, depth], SURFACES.paving);
  for (const side of SIDES)
    addBox(
      mesh,
      [x + (side * width) / 2, COURTYARD.level, z],
      [0.2, 0.05, depth],
      SURFACES.weatheredGranite,
    );
  siteMap.stamp("lamplight", { ...PAVED_WAY, width: 5, depth: depth - 5 }, 4.5, 0.36);
}

function getPostTop({ x, z }: Point): Vector {
  return [x, COURTYARD.level + POST_HEIGHT, z];
}

function addLanternPosts(builders: Builders): void {
  for (const posts of LANTERN_POST_ROWS) {
    posts.forEach((post, index) => {
      const foot: Vector = [post.x, COURTYARD.level, post.z];
      addBox(builders.mesh, foot, [0.3, 0.3, 0.3], SURFACES.granite, { topSize: [0.22, 0.22] });
      addLathe(
        builders.mesh,
        foot,
        [
          [0.055, 0],
          [0.04, POST_HEIGHT + 0.1],
        ],
        6,
        SURFACES.darkTimber,
      );
      builders.siteMap.stamp("contactShade", post, 0.6, 0.4);
      const next = posts[index + 1];
      if (next) addLanternString(builders, getPostTop(post), getPostTop(next), EVERYDAY_LANTERNS);
    });
  }
}

export function addCourtyard(builders: Builders): void {
  addBoundaryWalls(builders);
  addStairs(builders, COURTYARD_STAIRS);
  addPavedWay(builders);
  addLanternPosts(builders);
}

/** A canopy of lanterns in five colours, strung across the paved way on festival days. */
export function addFestivalLanterns(builders: Builders): void {
  const [westAnchors, eastAnchors] = LANTERN_POST_ROWS.map((posts) =>
    sampleRange(FESTIVAL_STRING_COUNT - 1, (fraction) =>
      lerpVectors(getPostTop(posts[0]!), getPostTop(posts[posts.length - 1]!), fraction),
    ),
  );
  westAnchors!.forEach((anchor, index) => {
    addLanternString(
      builders,
      anchor,
      eastAnchors![index]!,
      [FIVE_COLORS[index % FIVE_COLORS.length]!],
      addPaperLantern,
    );
  });
  for (const anchors of [westAnchors!, eastAnchors!]) {
    addTube(
      builders.mesh,
      { path: [anchors[0]!, anchors[anchors.length - 1]!], radii: [0.025, 0.025], sideCount: 4 },
      SURFACES.darkTimber,
    );
  }
}
