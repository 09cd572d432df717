import { AdditiveBlending } from "../three";
import type { Program } from "./createMaterial";

/** Turns a sprite towards the camera's position, so that it stays still as the user looks around. */
export const BILLBOARD_GLSL = /* glsl */ `
  attribute vec2 cornerOffset;

  vec3 getCorner(vec3 centre) {
    vec3 toCamera = cameraPosition - centre;
    toCamera.y *= 0.6;
    vec3 right = normalize(vec3(toCamera.z, 0.0, -toCamera.x) + 1e-5);
    return centre + right * cornerOffset.x + cross(normalize(toCamera), right) * cornerOffset.y;
  }
`;

const SPRITE_ATTRIBUTES = `${BILLBOARD_GLSL} attribute vec3 tint, patternCoord; attribute float glow, sway;`;

/** Foliage and paper lanterns. */
export const SPRITE_PROGRAM: Program = {
  declarations: "varying vec3 vPatternCoord, vLight, vMist; varying float vFlame;",
  vertex: /* glsl */ `
    ${SPRITE_ATTRIBUTES}

    void main() {
      vec3 point = getCorner(position);
      point.x += breeze * sway * sin(0.9 * time + 0.6 * position.x + 0.4 * position.z);
      vec3 facing = normalize(normal + 0.6 * normalize(point - position));

      // Sampled clear of the sprite's own shadow, and ignored beyond the shadow map.
      vec3 shadowCoord = getShadowCoord(position + sunDirection * 1.2 * length(cornerOffset), normal);
      vec2 edge = abs(shadowCoord.xy - 0.5);
      float sunlit = max(textureLod(shadowMap, shadowCoord, 0.0), step(0.49, max(edge.x, edge.y)));
      float lamplight = textureLod(siteMap, getSiteCoord(point), 0.0).g * (1.0 - smoothstep(3.0, 9.0, point.y));
      vec3 outdoorLight = applyLamplight(skyLight * (0.94 + 0.14 * facing.y), lamplight)
        + sunLight * mix(0.3, 1.0, sunlit) * (0.62 + 0.38 * dot(facing, sunDirection));

      float indoor = getIndoorWeight(position);
      vec3 light = mix(outdoorLight, getIndoorLight(point, normal), indoor);
      light = mix(light, vec3(1.12, 0.98, 0.82), glow * max(0.35 + 0.65 * lampLevel, 0.8 * indoor));
      vec4 mist = getMist(point);
      vLight = tint * light * (1.0 - mist.a);
      vMist = mist.rgb * mist.a;
      vFlame = 0.3 * glow * lampLevel;
      vPatternCoord = patternCoord;
      gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
    }
  `,
  fragment: /* glsl */ `
    void main() {
      vec4 pattern = texture(patterns, vPatternCoord);
      if (pattern.a < 0.45) discard;
      // A lantern's flame shows through the palest part of its paper.
      vec3 flame = LAMP_COLOR * vFlame * max(4.0 * pattern.g - 3.0, 0.0);
      gl_FragColor = vec4(pattern.rgb * vLight + flame + vMist, 1.0);
    }
  `,
};

export const SPRITE_SHADOW_PROGRAM: Program = {
  declarations: "varying vec3 vPatternCoord;",
  vertex: /* glsl */ `
    ${SPRITE_ATTRIBUTES}

    void main() {
      vPatternCoord = patternCoord;
      gl_Position = projectionMatrix * viewMatrix * vec4(getCorner(position), 1.0);
    }
  `,
  fragment: /* glsl */ `
    void main() {
      if (texture(patterns, vPatternCoord).a < 0.8) discard;
      gl_FragColor = vec4(1.0);
    }
  `,
};

export const FALLING_LEAF_PROGRAM: Program = {
  declarations: "varying vec3 vColor; varying vec2 vUv;",
  vertex: /* glsl */ `
    ${SPRITE_ATTRIBUTES}
    const float FALL_METRES = 4.0;
    const float FALL_SECONDS = 11.0;

    void main() {
      float phase = 13.0 * position.x + 7.0 * position.z;
      float height = fract(phase - time / FALL_SECONDS);
      vec3 centre = position + vec3(0.3 * sin(1.1 * time + phase), FALL_METRES * height, 0.3 * cos(0.7 * time + phase));
      vec3 tumble = vec3(1.0, 0.6 + 0.4 * sin(2.6 * time + phase), 1.0) * (1.0 - smoothstep(0.9, 1.0, height));
      vColor = tint * (skyLight + 0.6 * sunLight);
      vUv = patternCoord.xy;
      gl_Position = projectionMatrix * viewMatrix * vec4(centre + tumble * (getCorner(centre) - centre), 1.0);
    }
  `,
  fragment: /* glsl */ `
    void main() {
      // Two overlapping circles leave a leaf shape.
      if (max(length(vUv), length(1.0 - vUv)) > 1.0) discard;
      gl_FragColor = vec4(vColor, 1.0);
    }
  `,
};

/** The halo around a flame or a lantern. */
export const GLOW_PROGRAM: Program = {
  declarations: "varying vec3 vColor; varying vec2 vOffset;",
  vertex: /* glsl */ `
    ${SPRITE_ATTRIBUTES}

    void main() {
      float level = max(lampLevel * lampLevel, getIndoorWeight(position));
      vec3 toCamera = cameraPosition - position;
      // Fireflies wander and pulse. An unlit halo collapses to a point and costs no pixels.
      vec3 wander = sway * sin(breeze * time * vec3(0.23, 0.31, 0.19) + 7.0 * position.zxy);
      level *= 1.0 - min(abs(wander.y), 1.0);
      vec3 centre = position + wander * vec3(1.0, 0.3, 1.0) + normalize(toCamera) * 0.5 * abs(cornerOffset.x);
      vColor = tint * glow * level * smoothstep(0.8, 2.5, length(toCamera));
      vOffset = 2.0 * patternCoord.xy - 1.0;
      gl_Position = projectionMatrix * viewMatrix * vec4(level > 0.0 ? getCorner(centre) : centre, 1.0);
    }
  `,
  fragment: /* glsl */ `
    void main() {
      float falloff = max(1.0 - length(vOffset), 0.0);
      gl_FragColor = vec4(vColor * falloff * falloff, 1.0);
    }
  `,
  settings: { transparent: true, depthWrite: false, blending: AdditiveBlending },
};
