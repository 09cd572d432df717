import type { Program } from "./createMaterial";

/** A ribbon that faces the camera, and curls wider as it rises. Its uv spans the ribbon. */
export const SMOKE_PROGRAM: Program = {
  declarations: "varying vec2 vRibbon;",
  vertex: /* glsl */ `
    const float HEIGHT = 1.7;

    void main() {
      float rise = uv.y;
      vec3 source = modelMatrix[3].xyz;
      vec3 right = normalize(cross(vec3(0.0, 1.0, 0.0), cameraPosition - source));
      float curl = rise * (0.13 * sin(9.0 * rise - 0.9 * time) + 0.06 * sin(19.0 * rise - 1.5 * time) + 0.2 * rise);
      vRibbon = vec2(2.0 * uv.x - 1.0, rise);
      vec3 point = source + vec3(0.0, HEIGHT * rise, 0.0) + right * (curl + vRibbon.x * (0.016 + 0.17 * rise));
      gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
    }
  `,
  fragment: /* glsl */ `
    uniform float smokeHeightFraction;

    void main() {
      float wisps = texture(noiseMap, vec2(0.12 * vRibbon.x, 0.3 * vRibbon.y - 0.035 * time)).r;
      float density = (1.0 - vRibbon.x * vRibbon.x) * (1.0 - vRibbon.y) * mix(1.0, smoothstep(0.25, 0.7, wisps), min(3.0 * vRibbon.y, 1.0));
      density *= 1.0 - smoothstep(smokeHeightFraction, smokeHeightFraction + 0.12, vRibbon.y);
      gl_FragColor = vec4(0.9, 0.93, 1.0, 0.95 * density);
    }
  `,
  settings: { transparent: true, depthWrite: false },
};
