import { STATUE_TO_HEAD } from "../structures/buddhaHead";
import { FACE_PROJECTION } from "../textures/iconography";
import { PATTERN_LAYERS } from "../textures/patterns";
import { formatFloats } from "./common";
import type { Program } from "./createMaterial";

/** The Buddha: gold leaf shaded per pixel, with the painted lines of the face projected on. */
export const GILT_PROGRAM: Program = {
  declarations:
    "varying vec3 vFacing, vToCamera; varying vec2 vFaceCoord; varying float vExposure;",
  vertex: /* glsl */ `
    attribute float exposure;

    void main() {
      vFacing = normal;
      vExposure = exposure;
      vToCamera = cameraPosition - (modelMatrix * vec4(position, 1.0)).xyz;
      vec4 headPoint = mat4(${formatFloats(...STATUE_TO_HEAD.elements)}) * vec4(position, 1.0);
      vFaceCoord = (headPoint.xy - vec2(0.0, ${formatFloats(FACE_PROJECTION.centreY)})) / ${formatFloats(FACE_PROJECTION.size)} + 0.5;
      gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    }
  `,
  fragment: /* glsl */ `
    const vec3 RECESS = vec3(0.3, 0.14, 0.03);
    const vec3 GOLD = vec3(0.83, 0.57, 0.16);
    const vec3 HIGHLIGHT = vec3(1.0, 0.9, 0.55);
    const vec3 KEY_LIGHT = vec3(-0.36, 0.52, 0.77);
    const vec3 CANDLE_LIGHT = vec3(0.62, -0.3, 0.72);

    void main() {
      vec3 facing = normalize(vFacing);
      vec3 toCamera = normalize(vToCamera);
      float edge = 1.0 - max(dot(facing, toCamera), 0.0);
      float highlight = pow(max(dot(facing, normalize(KEY_LIGHT + toCamera)), 0.0), 16.0);
      float light = 0.2 + 0.46 * max(dot(facing, KEY_LIGHT), 0.0) + 0.17 * max(dot(facing, CANDLE_LIGHT), 0.0)
        + 0.24 * highlight + 0.4 * edge * edge;
      light *= mix(0.15, 1.0, vExposure);
      vec3 color = mix(mix(RECESS, GOLD, min(2.0 * light, 1.0)), HIGHLIGHT, max(2.0 * light - 1.0, 0.0));
      vec3 paint = texture(patterns, vec3(clamp(vFaceCoord, 0.0, 1.0), ${formatFloats(PATTERN_LAYERS.buddhaFace)}), -0.7).rgb;
      gl_FragColor = vec4(color * paint, 1.0);
    }
  `,
};
