import { buildScenery } from "./buildScenery";
import type { FrameState } from "./frameState";
import { blendLighting, createLightingUniforms } from "./lighting/lightingUniforms";
import { createShadowBaker } from "./lighting/shadowBaker";
import { createBell } from "./parts/bell";
import { createFallingLeaves } from "./parts/fallingLeaves";
import { createIncense } from "./parts/incense";
import { createSky } from "./parts/sky";
import { createWalkMarker } from "./parts/walkMarker";
import { createMaterial } from "./shaders/createMaterial";
import { SOLID_PROGRAM } from "./shaders/solid";
import { createNoiseTexture } from "./textures/noise";
import { buildPatternTexture } from "./textures/patterns";
import { createSiteMap } from "./textures/siteMap";
import { Mesh, type Object3D, Scene, Uniform, type WebGLRenderer } from "./three";
import { buildVisitors } from "./visitors/buildVisitors";

export type World = {
  scene: Scene;
  update(frame: FrameState): void;
  /** Blends the hour's light, and draws the scenery into the shadow map. */
  relight(renderer: WebGLRenderer, frame: FrameState): void;
  /** The world stays usable: the next render uploads it again. */
  releaseGpuResources(): void;
};

function disposeMeshes(root: Object3D): void {
  root.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    object.geometry.dispose();
    object.material.dispose();
  });
}

/** Builds the scene graph without a GL context. It yields wherever the work can pause. */
export function* buildWorld(): Generator<void, World> {
  const siteMap = createSiteMap();
  const shadowBaker = createShadowBaker();
  const lighting = createLightingUniforms();
  const textures = {
    patterns: new Uniform(yield* buildPatternTexture()),
    noiseMap: new Uniform(createNoiseTexture()),
    siteMap: new Uniform(siteMap.createTexture()),
  };
  const uniforms = {
    ...lighting,
    ...textures,
    ...shadowBaker.uniforms,
    time: new Uniform(0),
    breeze: new Uniform(1),
    moonPhase: new Uniform(0),
  };
  yield;
  const scenery = yield* buildScenery(uniforms, siteMap);
  const visitors = yield* buildVisitors(uniforms);
  yield;
  const solidMaterial = createMaterial(SOLID_PROGRAM, uniforms);
  const parts = [
    createBell(solidMaterial),
    createWalkMarker(solidMaterial),
    createFallingLeaves(uniforms),
    createSky(uniforms),
    visitors,
    createIncense(solidMaterial, uniforms),
  ];
  // Opaque meshes are drawn in this order, and then transparent ones.
  const scene = new Scene().add(scenery.opaque, ...parts.map((part) => part.object), scenery.glows);

  return {
    scene,
    update(frame) {
      scenery.setFestival(frame.isFestival);
      uniforms.time.value = frame.elapsedSeconds;
      uniforms.breeze.value = frame.isMotionReduced ? 0 : 1;
      uniforms.moonPhase.value = frame.moonPhase;
      for (let index = 0; index < parts.length; index++) parts[index]!.update(frame);
    },
    relight(renderer, { localHour, isFestival }) {
      blendLighting(lighting, localHour);
      scenery.setFestival(isFestival);
      shadowBaker.bakeShadowMap(renderer, scenery.shadowCasters, lighting.sunDirection.value);
    },
    releaseGpuResources() {
      disposeMeshes(scene);
      disposeMeshes(scenery.shadowCasters);
      visitors.dispose();
      shadowBaker.dispose();
      for (const texture of Object.values(textures)) texture.value.dispose();
    },
  };
}
