import { AVENUE_POST_ROWS, LANTERN_POST_ROWS } from "../../data/garden";
import { getGroundHeight } from "../../lib/navigation/ground";
import type { Point } from "../../lib/planGeometry";
import { addBox } from "../geometry/boxes";
import { addLathe, addTube } from "../geometry/curvedSurfaces";
import { lerpVectors, sampleRange, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import {
  addLanternString,
  addPaperLantern,
  FIVE_COLORS,
  type LanternStyle,
} from "../kit/paperLanterns";
import { SURFACES } from "../kit/surfaces";

const POST_HEIGHT = 4.3;
const EVERYDAY_LANTERNS: LanternStyle[] = ["lotus", "lotus", 0xffd470];
const FESTIVAL_STRING_COUNT = 15;

function getPostTop({ x, z }: Point): Vector {
  return [x, getGroundHeight(x, z) + POST_HEIGHT, z];
}

export function addLanternStrings(builders: Builders): void {
  for (const posts of LANTERN_POST_ROWS) {
    posts.forEach((post, index) => {
      const foot: Vector = [post.x, getGroundHeight(post.x, post.z), post.z];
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
      builders.siteMap.paintArea("contactShade", post, 0.6, 0.4);
      const next = posts[index + 1];
      if (next) addLanternString(builders, getPostTop(post), getPostTop(next), EVERYDAY_LANTERNS);
    });
  }
}

/** A canopy of lanterns in five colours, strung across the paved way on festival days. */
export function addFestivalLanterns(builders: Builders): void {
  const [westAnchors, eastAnchors] = AVENUE_POST_ROWS.map((posts) =>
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
