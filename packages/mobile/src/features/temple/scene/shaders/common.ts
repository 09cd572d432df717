import { ALTAR, MAIN_HALL } from "../../data/sitePlan";
import { LIGHTING_DECLARATIONS } from "../lighting/lightingUniforms";
import { SITE_MAP_AREA } from "../textures/siteMap";

export function formatFloats(...values: number[]): string {
  return values.map((value) => value.toFixed(5)).join(", ");
}

/** Uniforms and functions for both stages of every program. */
export const COMMON_GLSL = /* glsl */ `
${LIGHTING_DECLARATIONS}
uniform float time;
uniform float breeze;
uniform sampler2DArray patterns;
uniform sampler2D noiseMap;
uniform sampler2D siteMap;
uniform sampler2DShadow shadowMap;
uniform mat4 shadowMatrix;

const vec3 LAMP_COLOR = vec3(1.0, 0.62, 0.24);

vec2 getSiteCoord(vec3 point) {
  return (point.xz - vec2(${formatFloats(SITE_MAP_AREA.x, SITE_MAP_AREA.z)})) / ${formatFloats(SITE_MAP_AREA.width)} + 0.5;
}

// Offset along the normal and towards the sun, so that a surface does not shadow itself.
vec3 getShadowCoord(vec3 point, vec3 facing) {
  return (shadowMatrix * vec4(point + facing * 0.08 + sunDirection * 0.06, 1.0)).xyz;
}

float getIndoorWeight(vec3 point) {
  vec3 centre = vec3(${formatFloats(MAIN_HALL.x, MAIN_HALL.level + MAIN_HALL.pillarHeight / 2, MAIN_HALL.z)});
  vec3 gap = abs(point - centre) - 0.5 * vec3(${formatFloats(MAIN_HALL.width, MAIN_HALL.pillarHeight + 1, MAIN_HALL.depth)});
  return step(max(gap.x, max(gap.y, gap.z)), 0.01);
}

vec3 getAmbientLight(vec3 facing) {
  return mix(bounceLight, skyLight, 0.55 + 0.45 * facing.y) * (0.97 + 0.04 * dot(facing, sunDirection));
}

// Lamplight replaces the blue of the night as it grows, because their sum would be grey.
vec3 applyLamplight(vec3 light, float lamplight) {
  float fraction = min(lamplight * lampLevel, 1.0);
  return light * (1.0 - fraction) + vec3(1.22, 0.82, 0.44) * fraction;
}

// Warm and brightest before the altar, with a little of the sky from the doors.
vec3 getIndoorLight(vec3 point, vec3 facing) {
  vec3 toLight = vec3(${formatFloats(ALTAR.x, MAIN_HALL.level + 2.8, ALTAR.z + 3.6)}) - point;
  float falloff = 1.0 / (1.0 + 0.03 * dot(toLight, toLight));
  float diffuse = 0.55 + 0.45 * dot(facing, normalize(toLight));
  return vec3(0.2, 0.14, 0.1) + 0.3 * skyLight + vec3(1.0, 0.82, 0.56) * falloff * diffuse;
}

float getSunGlow(vec3 viewDirection) {
  float alignment = max(dot(viewDirection, sunDirection), 0.0);
  return alignment * alignment * alignment * alignment;
}

// The colour of the mist in rgb and its opacity in a. It lies thickest in the valley.
vec4 getMist(vec3 point) {
  vec3 ray = point - cameraPosition;
  float range = length(ray);
  float thickness = max(range - 12.0, 0.0) * mistDensity * (1.0 + 0.25 * max(-point.y - 1.0, 0.0));
  return vec4(mix(mistColor, glowColor, 0.6 * getSunGlow(ray / range)), 1.0 - exp(-thickness));
}
`;
