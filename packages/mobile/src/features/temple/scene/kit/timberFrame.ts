import { addBeam, type BeamStyle } from "../geometry/boxes";
import { addLathe } from "../geometry/curvedSurfaces";
import { addFace, addPanel, getRectangleUvs } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { getCellCentres, QUARTER_TURN } from "../geometry/vector";
import { addBracketSet, BRACKET_TIER } from "./brackets";
import { SURFACES } from "./surfaces";

/** Pillars, beams and brackets around a rectangle centred on the origin, with its floor at y = 0. */
export type TimberFrame = {
  width: number;
  depth: number;
  frontBayCount: number;
  sideBayCount: number;
  pillarHeight: number;
  pillarRadius: number;
  bracketTierCount: number;
};

/** Side 0 is the front. `bayCentres` are x positions in the side's own frame. */
export type FrameSide = { index: number; length: number; bayWidth: number; bayCentres: number[] };

export const LINTEL_HEIGHT = 0.42;

const PLATE_HEIGHT = 0.2;
const BRACKET_SPACING = 1.25;

export function getFrameHeight(frame: TimberFrame): number {
  return frame.pillarHeight + PLATE_HEIGHT + (frame.bracketTierCount + 1) * BRACKET_TIER.height;
}

/** Runs `addSide` four times, with the wall line along x and +z pointing outwards. */
export function forEachSide(
  mesh: MeshBuilder,
  frame: TimberFrame,
  addSide: (side: FrameSide) => void,
): void {
  for (let index = 0; index < 4; index++) {
    const isEnd = index % 2 === 1;
    const length = isEnd ? frame.depth : frame.width;
    const bayCount = isEnd ? frame.sideBayCount : frame.frontBayCount;
    mesh.withPlacement({ yaw: index * QUARTER_TURN }, () =>
      mesh.withPlacement({ z: (isEnd ? frame.width : frame.depth) / 2 }, () =>
        addSide({
          index,
          length,
          bayWidth: length / bayCount,
          bayCentres: getCellCentres(length, bayCount),
        }),
      ),
    );
  }
}

/** A red pillar with a slight swell, on a stone foot. */
export function addPillar(mesh: MeshBuilder, x: number, height: number, radius: number): void {
  addLathe(
    mesh,
    [x, 0, 0],
    [
      [radius * 1.7, 0],
      [radius * 1.55, radius * 0.9],
      [radius * 0.8, radius * 1.1],
    ],
    8,
    SURFACES.granite,
  );
  addLathe(
    mesh,
    [x, 0, 0],
    [
      [radius * 0.94, radius],
      [radius * 1.04, height / 3],
      [radius * 0.86, height],
    ],
    10,
    SURFACES.redTimber,
  );
}

export function addPillars(mesh: MeshBuilder, frame: TimberFrame): void {
  forEachSide(mesh, frame, ({ bayWidth, bayCentres }) => {
    for (const x of bayCentres)
      addPillar(mesh, x - bayWidth / 2, frame.pillarHeight, frame.pillarRadius);
  });
}

function addPaintedBeams(
  mesh: MeshBuilder,
  length: number,
  count: number,
  y: number,
  z: number,
  size: Pick<BeamStyle, "width" | "height">,
): void {
  const halfSpan = length / count / 2;
  for (const x of getCellCentres(length, count)) {
    addBeam(mesh, [x - halfSpan, y + size.height / 2, z], [x + halfSpan, y + size.height / 2, z], {
      ...size,
      side: SURFACES.beam,
      bottom: SURFACES.beam,
    });
  }
}

/** Everything between the pillars and the roof: lintels, wall plate, brackets, purlins and ceiling. */
export function addEntablature(mesh: MeshBuilder, frame: TimberFrame): void {
  const { pillarHeight, pillarRadius, bracketTierCount } = frame;
  const bracketY = pillarHeight + PLATE_HEIGHT;
  const frameHeight = getFrameHeight(frame);
  const reach = (bracketTierCount - 1) * BRACKET_TIER.reach + 0.08;
  forEachSide(mesh, frame, ({ length, bayCentres }) => {
    const setCount =
      Math.max(Math.round(length / bayCentres.length / BRACKET_SPACING), 1) * bayCentres.length;
    addPaintedBeams(mesh, length, bayCentres.length, pillarHeight - LINTEL_HEIGHT, 0, {
      width: pillarRadius,
      height: LINTEL_HEIGHT,
    });
    addPaintedBeams(mesh, length + 2 * pillarRadius, setCount, pillarHeight, 0, {
      width: 2 * pillarRadius,
      height: PLATE_HEIGHT,
    });
    addPaintedBeams(mesh, length + 2 * reach, setCount, frameHeight - BRACKET_TIER.height, reach, {
      width: 0.16,
      height: BRACKET_TIER.height,
    });
    addPanel(mesh, [0, bracketY, 0], [length, frameHeight - bracketY + 0.4], SURFACES.frieze, {
      uvs: getRectangleUvs(0, 0, setCount, 1.5),
      brightness: [1, 1, 0.3, 0.3],
    });
    for (let index = 0; index < setCount; index++) {
      const isCorner = index === 0;
      mesh.withPlacement(
        {
          x: (index / setCount - 0.5) * length,
          y: bracketY,
          yaw: isCorner ? -QUARTER_TURN / 2 : 0,
        },
        () => addBracketSet(mesh, bracketTierCount, isCorner ? Math.SQRT2 : 1),
      );
    }
  });
  const x = frame.width / 2;
  const z = frame.depth / 2;
  addFace(
    mesh,
    [
      [-x, bracketY, -z],
      [x, bracketY, -z],
      [x, bracketY, z],
      [-x, bracketY, z],
    ],
    SURFACES.coffers,
  );
}
