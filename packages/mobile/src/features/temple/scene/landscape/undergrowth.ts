import { BOULDERS, TREES } from "../../data/garden";
import { COURTYARD_WALLS } from "../../data/obstacles";
import {
  BRIDGE,
  FOREST,
  getStreamZ,
  NOTICE_BOARD,
  SIDES,
  STONE_LANTERNS,
  STREAM,
  TERRACE,
} from "../../data/sitePlan";
import { createRandom, type Random } from "../../lib/createRandom";
import { getClearance } from "../../lib/navigation/collision";
import { getGroundHeight } from "../../lib/navigation/ground";
import { getEdges, offsetPoint, type Point } from "../../lib/planGeometry";
import { mixColors } from "../color";
import type { Builders } from "../kit/builders";
import { getDistanceOutsideGrounds, getTerrainHeight } from "./terrain";

const MEADOW = { clumpCount: 330, west: -28, east: 23, north: -28, south: 42 };
const SHRUB_COLORS = [0x6f9a50, 0x5a8a50, 0x8aa850, 0x5f9058, 0x7aa04c, 0xd8884a];

function addShrub(
  { sprites, siteMap }: Builders,
  point: Point,
  height: number,
  random: Random,
): void {
  sprites.addSprite({
    centre: [point.x, getTerrainHeight(point.x, point.z) + height * 0.36, point.z],
    width: height * (random() < 0.5 ? 1.45 : -1.45),
    height,
    pattern: "leafMound",
    color: SHRUB_COLORS[Math.floor(random(0, SHRUB_COLORS.length))]!,
    sway: 0.01,
  });
  siteMap.paintArea("contactShade", point, height * 1.1, 0.4);
}

function addTuft(
  { sprites }: Builders,
  { x, z }: Point,
  isFlowering: boolean,
  random: Random,
): void {
  const height = isFlowering ? random(0.4, 0.6) : random(0.26, 0.5);
  sprites.addSprite({
    centre: [x, getTerrainHeight(x, z) + height * 0.42, z],
    width: height * (isFlowering ? 1 : 1.5) * (random() < 0.5 ? 1 : -1),
    height,
    pattern: isFlowering ? "wildflowers" : "grass",
    color: isFlowering ? 0xffffff : mixColors(0xd0e4d0, 0xfff4c8, random()),
    sway: 0.015,
  });
}

/** Plants a few tufts around `centre`, wherever the ground is open and not swept. */
function addClump(builders: Builders, centre: Point, radius: number, random: Random): void {
  const flowerProbability = random() < 0.3 ? 0.6 : 0;
  for (let tuft = 0; tuft < 5; tuft++) {
    const point = offsetPoint(centre, random(-radius, radius), random(-radius, radius));
    if (
      builders.siteMap.sampleChannel("bareEarth", point) > 0.4 ||
      getClearance(point.x, point.z) <= 0
    )
      continue;
    const isBuiltOver =
      getGroundHeight(point.x, point.z) > getTerrainHeight(point.x, point.z) + 0.01;
    if (!isBuiltOver) addTuft(builders, point, random() < flowerProbability, random);
  }
}

function addStreamBanks(builders: Builders, random: Random): void {
  for (const side of SIDES) {
    for (let x = MEADOW.west; x < MEADOW.east; x += random(0.2, 0.6)) {
      if (Math.abs(x - BRIDGE.x) < BRIDGE.width / 2 + 0.4) continue;
      const point = { x, z: getStreamZ(x) + side * (STREAM.bankHalfWidth - random(0, 0.6)) };
      // The south-east bank stays low, because the bridge is viewed from there.
      if (random() < 0.13 && (side < 0 || x < 0))
        addShrub(builders, point, random(0.8, 1.3), random);
      else addTuft(builders, point, random() < 0.2, random);
    }
  }
}

/** A thicket marks where the forest can no longer be walked. */
function addThicket(builders: Builders, random: Random): void {
  const { west, east, north, south } = getEdges(FOREST);
  const points: Point[] = [];
  for (let x = west; x < east; x += 1.7) points.push({ x, z: south + random(1, 2.2) });
  for (let z = north; z < south; z += 1.7)
    points.push({ x: west - random(1, 2.2), z }, { x: east + random(1, 2.2), z });
  for (const point of points) {
    const isOpen =
      Math.abs(point.x) < 2.6 || Math.abs(point.z - getStreamZ(point.x)) < STREAM.bankHalfWidth;
    if (!isOpen) addShrub(builders, point, random(1.4, 2.3), random);
  }
}

function addWallShrubs(builders: Builders, random: Random): void {
  for (const wall of COURTYARD_WALLS) {
    for (let index = 0; index < (wall.width + wall.depth) * 0.7; index++) {
      const across = random(0.9, 1.5) * (index % 2 ? 1 : -1);
      const along = random(-0.45, 0.45);
      const point = wall.width
        ? offsetPoint(wall, along * wall.width, Math.abs(across) * Math.sign(wall.z))
        : offsetPoint(wall, across, along * wall.depth);
      const isOutside = getDistanceOutsideGrounds(point.x, point.z) > 0;
      addShrub(builders, point, isOutside ? random(1.8, 2.6) : random(0.8, 1.3), random);
    }
  }
  for (const side of SIDES) {
    for (let x = 3.4; x < TERRACE.width / 2; x += 1.15)
      addShrub(
        builders,
        { x: side * x, z: getEdges(TERRACE).south + 0.8 },
        random(0.8, 1.2),
        random,
      );
  }
}

/** Reads the site map's bare earth, so it must run after the paths. */
export function addUndergrowth(builders: Builders): void {
  const random = createRandom(29);
  for (let clump = 0; clump < MEADOW.clumpCount; clump++) {
    addClump(
      builders,
      { x: random(MEADOW.west, MEADOW.east), z: random(MEADOW.north, MEADOW.south) },
      0.6,
      random,
    );
  }
  for (const feature of [...TREES, ...BOULDERS, ...STONE_LANTERNS, NOTICE_BOARD]) {
    for (const radius of [0.9, 1.4]) addClump(builders, feature, radius, random);
  }
  for (const side of SIDES) {
    for (let z = FOREST.z; z < MEADOW.south; z += 0.8)
      addClump(builders, { x: side * 1.9, z }, 0.5, random);
  }
  addStreamBanks(builders, random);
  addThicket(builders, random);
  addWallShrubs(builders, random);
}
