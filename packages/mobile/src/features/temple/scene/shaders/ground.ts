import { SHADOW_MAP_SIZE } from "../lighting/shadowBaker";
import { PATTERN_LAYERS } from "../textures/patterns";
import { formatFloats } from "./common";
import type { Program } from "./createMaterial";

/** Moss, swept earth and fallen leaves, mixed by the site map and broken up with noise. */
export const GROUND_PROGRAM: Program = {
  declarations: "varying vec3 vPoint, vShadowCoord, vAmbient, vSun; varying vec4 vMist;",
  vertex: /* glsl */ `
    void main() {
      // The forest floor beyond the site map lies in shade.
      float openness = 1.0 - smoothstep(0.4, 0.55, length(getSiteCoord(position) - 0.5));
      vPoint = position;
      vShadowCoord = getShadowCoord(position, normal);
      vAmbient = getAmbientLight(normal) * mix(0.75, 1.0, openness);
      vSun = sunLight * smoothstep(-0.2, 0.8, dot(normal, sunDirection)) * openness;
      vMist = getMist(position);
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }
  `,
  fragment: /* glsl */ `
    const vec3 DEEP_MOSS = vec3(0.27, 0.42, 0.24);
    const vec3 DRY_GRASS = vec3(0.58, 0.63, 0.33);
    const vec3 DAMP_EARTH = vec3(0.58, 0.49, 0.35);
    const vec3 SWEPT_EARTH = vec3(0.77, 0.7, 0.58);
    const vec3 FALLEN_LEAVES = vec3(0.78, 0.44, 0.22);
    const float PENUMBRA = ${formatFloats(0.8 / SHADOW_MAP_SIZE)};

    void main() {
      vec4 site = texture(siteMap, getSiteCoord(vPoint));
      vec2 noise = texture(noiseMap, vPoint.xz * 0.055).rg - 0.5;
      vec2 grain = texture(patterns, vec3(vPoint.xz * 0.45, ${formatFloats(PATTERN_LAYERS.groundGrain)})).rg - 0.5;

      float earthWeight = site.b + 0.5 * noise.g + 0.25 * grain.g + 0.55 * smoothstep(0.5, 1.5, -vPoint.y);
      vec3 moss = mix(DEEP_MOSS, DRY_GRASS, 0.45 + noise.r + 0.6 * noise.g) * (1.0 + 0.45 * grain.g);
      vec3 earth = mix(DAMP_EARTH, SWEPT_EARTH, smoothstep(0.35, 1.15, earthWeight + 0.3 * noise.r)) * (1.0 + 0.4 * grain.r);
      // Broom marks, faded out before they would alias.
      float sweep = 26.0 * (vPoint.z + 0.25 * sin(1.3 * vPoint.x) + 1.2 * noise.r);
      earth *= 1.0 + 0.12 * noise.g + 0.035 * site.b * sin(sweep) * max(1.0 - 0.5 * fwidth(sweep), 0.0);
      vec3 color = mix(moss, earth, smoothstep(0.3, 0.46, earthWeight));
      color = mix(color, FALLEN_LEAVES + noise.g * vec3(0.1, 0.4, 0.1), smoothstep(0.03, 0.1, site.a * abs(grain.g)));

      float sunlit = texture(shadowMap, vShadowCoord + vec3(PENUMBRA, 0.5 * PENUMBRA, 0.0))
        + texture(shadowMap, vShadowCoord - vec3(PENUMBRA, 0.5 * PENUMBRA, 0.0));
      vec3 light = applyLamplight(vAmbient + 0.5 * sunlit * vSun, site.g) * (1.0 - 0.7 * site.r);
      gl_FragColor = vec4(mix(color * light, vMist.rgb, vMist.a), 1.0);
    }
  `,
};
