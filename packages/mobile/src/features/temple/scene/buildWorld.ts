import { Mesh, type Object3D, Scene, Uniform, type WebGLRenderer } from "three";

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
import { buildVisitors } from "./visitors/buildVisitors";

export type World = {
  scene: Scene;
  update(frame: FrameState): void;
  /** Does nothing unless the sun, the shadow casters or the renderer have changed. */
  bakeShadows(renderer: WebGLRenderer): void;
  /** The world stays usable: the next render uploads it again. */
  releaseGpuResources(): void;
};

const RELIGHT_INTERVAL_HOURS = 5 / 3600;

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
  const scenery = yield* buildScenery(uniforms, siteMap, shadowBaker.casters);
  const visitors = yield* buildVisitors(uniforms);
  yield;
  const solidMaterial = createMaterial(SOLID_PROGRAM, uniforms);
  const parts = [
    scenery,
    visitors,
    createSky(uniforms),
    createFallingLeaves(uniforms),
    createBell(solidMaterial),
    createIncense(solidMaterial, uniforms),
    createWalkMarker(solidMaterial),
  ];
  const scene = new Scene().add(...parts.map((part) => part.object));
  let lightingHour = Infinity;

  return {
    scene,
    update(frame) {
      if (Math.abs(frame.localHour - lightingHour) >= RELIGHT_INTERVAL_HOURS) {
        lightingHour = frame.localHour;
        blendLighting(lighting, lightingHour);
      }
      uniforms.time.value = frame.elapsedSeconds;
      uniforms.breeze.value = frame.isMotionReduced ? 0 : 1;
      uniforms.moonPhase.value = frame.moonPhase;
      for (let index = 0; index < parts.length; index++) parts[index]!.update(frame);
    },
    bakeShadows: (renderer) => shadowBaker.bakeShadowMap(renderer, lighting.sunDirection.value),
    releaseGpuResources() {
      disposeMeshes(scene);
      disposeMeshes(shadowBaker.casters);
      visitors.dispose();
      shadowBaker.dispose();
      for (const texture of Object.values(textures)) texture.value.dispose();
    },
  };
}
