import {
  DirectionalLight,
  DoubleSide,
  HemisphereLight,
  Mesh,
  MeshDepthMaterial,
  MeshStandardMaterial,
  type Scene,
  type ShaderMaterial,
} from "three/src/Three.js";

import { MOON_DIRECTION } from "../../src/features/temple/scene/lighting/presets";
import {
  SHADOW_MAP_SIZE,
  SHADOW_RADIUS,
} from "../../src/features/temple/scene/lighting/shadowBaker";
import { BILLBOARD_GLSL } from "../../src/features/temple/scene/shaders/sprite";

/** A standard material that shows the same pattern and tint, so both sides draw the same picture. */
function createPatternedMaterial(
  original: ShaderMaterial,
  isSprite: boolean,
): MeshStandardMaterial {
  const material = new MeshStandardMaterial({ alphaTest: isSprite ? 0.45 : 0 });
  const varyings = "varying vec3 vPatternCoord, vTint;\n";
  material.customProgramCacheKey = () => String(isSprite);
  material.onBeforeCompile = (shader) => {
    shader.uniforms.patterns = original.uniforms.patterns!;
    shader.vertexShader =
      `${varyings} attribute vec3 patternCoord, tint; ${isSprite ? BILLBOARD_GLSL : ""}\n${shader.vertexShader}`.replace(
        "#include <begin_vertex>",
        `vec3 transformed = ${isSprite ? "getCorner(position)" : "position"}; vPatternCoord = patternCoord; vTint = tint;`,
      );
    shader.fragmentShader =
      `${varyings} uniform sampler2DArray patterns;\n${shader.fragmentShader}`.replace(
        "#include <map_fragment>",
        "diffuseColor *= vec4(vTint, 1.0) * texture(patterns, vPatternCoord);",
      );
  };
  return material;
}

/** The benchmark's baseline: every lit mesh gets MeshStandardMaterial and a live shadow map. */
export function applyStandardMaterials(scene: Scene): void {
  scene.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    const isLit = object.material.depthWrite && object.geometry.hasAttribute("normal");
    if (!isLit) return;
    const isSprite = object.geometry.hasAttribute("cornerOffset");
    const material = object.geometry.hasAttribute("patternCoord")
      ? createPatternedMaterial(object.material, isSprite)
      : new MeshStandardMaterial();
    if (isSprite)
      object.customDepthMaterial = Object.assign(new MeshDepthMaterial(), {
        onBeforeCompile: material.onBeforeCompile,
      });
    material.shadowSide = DoubleSide;
    // The ground casts no shadow in the app either.
    Object.assign(object, {
      material,
      castShadow: object.parent?.name !== "ground",
      receiveShadow: true,
    });
  });

  const sun = new DirectionalLight();
  sun.position.set(...MOON_DIRECTION).multiplyScalar(1.5 * SHADOW_RADIUS);
  sun.castShadow = true;
  sun.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
  Object.assign(sun.shadow.camera, {
    left: -SHADOW_RADIUS,
    right: SHADOW_RADIUS,
    top: SHADOW_RADIUS,
    bottom: -SHADOW_RADIUS,
  });
  scene.add(sun, new HemisphereLight());
}
