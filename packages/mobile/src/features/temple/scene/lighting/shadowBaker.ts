import type { Vector } from "../geometry/vector";
import { SITE_MAP_AREA } from "../textures/siteMap";
import {
  DepthTexture,
  LessEqualCompare,
  LinearFilter,
  Matrix4,
  type Object3D,
  OrthographicCamera,
  RedFormat,
  Uniform,
  UnsignedShortType,
  Vector3,
  type WebGLRenderer,
  WebGLRenderTarget,
} from "../three";

export const SHADOW_MAP_SIZE = 2048;
export const SHADOW_RADIUS = 48;

const CENTRE = new Vector3(SITE_MAP_AREA.x, 2, SITE_MAP_AREA.z);
const CLIP_TO_TEXTURE = new Matrix4().makeScale(0.5, 0.5, 0.5).setPosition(0.5, 0.5, 0.5);

/** Renders the static scenery's depth from the sun. Nothing in it moves, so frames reuse the result. */
export function createShadowBaker() {
  const depthTexture = new DepthTexture(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE, UnsignedShortType);
  depthTexture.compareFunction = LessEqualCompare;
  depthTexture.magFilter = LinearFilter;
  depthTexture.minFilter = LinearFilter;
  const target = new WebGLRenderTarget(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE, {
    depthTexture,
    format: RedFormat,
  });
  const camera = new OrthographicCamera(
    -SHADOW_RADIUS,
    SHADOW_RADIUS,
    0.7 * SHADOW_RADIUS,
    -0.7 * SHADOW_RADIUS,
    0,
    3 * SHADOW_RADIUS,
  );
  const shadowMatrix = new Matrix4();

  return {
    uniforms: { shadowMap: new Uniform(depthTexture), shadowMatrix: new Uniform(shadowMatrix) },
    bakeShadowMap(renderer: WebGLRenderer, casters: Object3D, sunDirection: Vector): void {
      camera.position
        .fromArray(sunDirection)
        .multiplyScalar(1.5 * SHADOW_RADIUS)
        .add(CENTRE);
      camera.lookAt(CENTRE);
      renderer.setRenderTarget(target);
      renderer.render(casters, camera);
      renderer.setRenderTarget(null);
      shadowMatrix
        .multiplyMatrices(CLIP_TO_TEXTURE, camera.projectionMatrix)
        .multiply(camera.matrixWorldInverse);
    },
    dispose: () => target.dispose(),
  };
}
