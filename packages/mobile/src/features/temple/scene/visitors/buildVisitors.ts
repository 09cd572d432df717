import { MAIN_HALL } from "../../data/sitePlan";
import { LIVE_ROUTES, RESIDENT_ROUTES, type VisitorRoute } from "../../data/visitorRoutes";
import { getGroundHeight } from "../../lib/navigation/ground";
import { containsPoint } from "../../lib/planGeometry";
import {
  createVisitorPose,
  createVisitorTimeline,
  getLoopSeconds,
  sampleTimeline,
} from "../../lib/visitorTimeline";
import type { ScenePart } from "../scenePart";
import { createMaterial, type Uniforms } from "../shaders/createMaterial";
import { FOOTPRINT_PROGRAM, VISITOR_PROGRAM } from "../shaders/visitor";
import { sortByDistance } from "../sortByDistance";
import {
  DynamicDrawUsage,
  Group,
  InstancedBufferAttribute,
  InstancedMesh,
  Mesh,
  PlaneGeometry,
  Uniform,
} from "../three";
import { createFigure, type Figure, type Outfit } from "./figure";

const MONK: Outfit = {
  robe: 0xa6a9ae,
  overgarment: 0x8f5a3a,
  leftSleeve: 0x8f5a3a,
  hair: 0xb4a496,
  hasLantern: false,
};
const LAY_OUTFITS: Outfit[] = [
  { robe: 0xe2dccb, overgarment: 0x909aa8, leftSleeve: 0xe2dccb, hair: 0x2c2624, hasLantern: true },
  { robe: 0xb9bcc0, overgarment: 0x74988c, leftSleeve: 0xb9bcc0, hair: 0x5c5650, hasLantern: true },
];
const FOOTPRINT_SIZE = 1.5;
/** Feet clear the paving outdoors and the cushions indoors. */
const FOOT_OFFSET = { outdoors: 0.055, indoors: 0.07 };
/** Spreads the live visitors evenly round their loops, however many there are. */
const LOOP_OFFSET_FRACTION = 0.618;

function createVisitor(
  route: VisitorRoute,
  figure: Figure,
  loopFraction: number,
  uniforms: Uniforms,
) {
  const timeline = createVisitorTimeline(route);
  const postureBlend = new Uniform(0);
  const mesh = new Mesh(
    figure.getTransition("stand", "stand"),
    createMaterial(VISITOR_PROGRAM, { ...uniforms, postureBlend }),
  );
  return {
    mesh,
    figure,
    timeline,
    postureBlend,
    startSeconds: loopFraction * getLoopSeconds(timeline),
  };
}

export function* buildVisitors(
  uniforms: Uniforms,
): Generator<void, ScenePart & { dispose(): void }> {
  const figures: Figure[] = [];
  for (const outfit of [MONK, ...LAY_OUTFITS]) {
    figures.push(createFigure(outfit));
    yield;
  }
  const visitors = [
    ...RESIDENT_ROUTES.map((route) => createVisitor(route, figures[0]!, 0, uniforms)),
    ...LIVE_ROUTES.map((route, index) =>
      createVisitor(
        route,
        figures[1 + (index % LAY_OUTFITS.length)]!,
        (index + 1) * LOOP_OFFSET_FRACTION,
        uniforms,
      ),
    ),
  ];
  const footprint = new InstancedBufferAttribute(new Float32Array(4 * visitors.length), 4).setUsage(
    DynamicDrawUsage,
  );
  const footprintGeometry = new PlaneGeometry(FOOTPRINT_SIZE, FOOTPRINT_SIZE)
    .rotateX(-Math.PI / 2)
    .setAttribute("footprint", footprint);
  const footprints = new InstancedMesh(
    footprintGeometry,
    createMaterial(FOOTPRINT_PROGRAM, uniforms),
    visitors.length,
  );
  footprints.frustumCulled = false;
  const figureGroup = new Group().add(...visitors.map(({ mesh }) => mesh));
  const pose = createVisitorPose();

  return {
    object: new Group().add(footprints, figureGroup),
    update(frame) {
      footprints.count = 0;
      for (let index = 0; index < visitors.length; index++) {
        const { mesh, figure, timeline, postureBlend, startSeconds } = visitors[index]!;
        const liveIndex = index - RESIDENT_ROUTES.length;
        mesh.visible = liveIndex < 0 ? frame.hasResidents : liveIndex < frame.liveVisitorCount;
        if (!mesh.visible) continue;
        sampleTimeline(timeline, startSeconds + frame.elapsedSeconds, pose);
        const y =
          getGroundHeight(pose.x, pose.z) +
          (containsPoint(MAIN_HALL, pose.x, pose.z) ? FOOT_OFFSET.indoors : FOOT_OFFSET.outdoors);
        mesh.position.set(pose.x, y, pose.z);
        // The figure is modelled facing +z, and yaw 0 faces -z.
        mesh.rotation.y = pose.yaw + Math.PI;
        mesh.geometry = figure.getTransition(pose.from, pose.to);
        postureBlend.value = pose.blend;
        footprint.setXYZW(footprints.count++, pose.x, y, pose.z, liveIndex < 0 ? 0 : 1);
      }
      footprint.needsUpdate = true;
      // A figure fades near the camera, so those behind it must be drawn first.
      sortByDistance(figureGroup.children, frame.camera);
    },
    dispose: () => figures.forEach((figure) => figure.dispose()),
  };
}
