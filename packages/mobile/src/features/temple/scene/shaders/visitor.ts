import type { Program } from "./createMaterial";

/** A figure blended between two postures. It fades out before the camera can pass through it. */
export const VISITOR_PROGRAM: Program = {
  declarations: "varying vec4 vColor;",
  vertex: /* glsl */ `
    uniform float postureBlend;
    attribute vec3 tint, finish, nextPosition, nextNormal;

    float getSunlitFraction(vec3 feet) {
      float sum = 0.0;
      for (int index = 0; index < 4; index++) {
        vec3 offset = 0.3 * vec3(float(index & 1) - 0.5, float(index + 2), float(index >> 1) - 0.5);
        sum += textureLod(shadowMap, getShadowCoord(feet + offset, vec3(0.0)), 0.0);
      }
      return sum / 4.0;
    }

    void main() {
      vec3 feet = modelMatrix[3].xyz;
      vec3 point = (modelMatrix * vec4(mix(position, nextPosition, postureBlend), 1.0)).xyz;
      vec3 facing = normalize(mat3(modelMatrix) * mix(normal, nextNormal, postureBlend));
      vec3 outdoorLight = applyLamplight(getAmbientLight(facing), 0.3 + textureLod(siteMap, getSiteCoord(point + facing), 0.0).g)
        + sunLight * getSunlitFraction(feet) * smoothstep(-0.2, 0.9, dot(facing, sunDirection));
      vec3 indoorLight = getIndoorLight(point, facing) + 0.2 * max(facing.z, 0.0);
      vec4 mist = getMist(point);
      vec3 light = mix(mix(outdoorLight, indoorLight, getIndoorWeight(point)), vec3(1.1), finish.x);
      vColor = vec4(mix(tint * light, mist.rgb, mist.a), smoothstep(0.8, 1.4, distance(feet.xz, cameraPosition.xz)));
      gl_Position = projectionMatrix * viewMatrix * vec4(vColor.a > 0.0 ? point : feet, 1.0);
    }
  `,
  fragment: "void main() { gl_FragColor = vColor; }",
  settings: { transparent: true },
};

/** The contact shadow under each visitor, and the gold ring under a live one. */
export const FOOTPRINT_PROGRAM: Program = {
  declarations: "varying vec2 vOffset; varying float vIsLive;",
  vertex: /* glsl */ `
    attribute vec4 footprint;

    void main() {
      vOffset = position.xz;
      vIsLive = footprint.w;
      gl_Position = projectionMatrix * viewMatrix * vec4(footprint.xyz + position, 1.0);
    }
  `,
  fragment: /* glsl */ `
    const vec3 GOLD = vec3(1.0, 0.78, 0.3);

    void main() {
      float radius = length(vOffset);
      float shade = 0.4 * (1.0 - smoothstep(0.12, 0.5, radius));
      float ringDistance = abs(radius - 0.56);
      float ring = vIsLive * (0.55 * (1.0 - smoothstep(0.01, 0.045, ringDistance)) + 0.3 * (1.0 - smoothstep(0.0, 0.18, ringDistance)));
      gl_FragColor = vec4(GOLD * ring, shade + 0.9 * ring);
    }
  `,
  settings: { transparent: true, depthWrite: false, premultipliedAlpha: true },
};
