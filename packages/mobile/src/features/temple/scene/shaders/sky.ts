import { AdditiveBlending, BackSide, DoubleSide } from "../three";
import type { Program } from "./createMaterial";

/** Projects a direction onto the far plane, wherever the camera stands. */
const SKY_PROJECTION_GLSL = /* glsl */ `
  vec4 projectToSky(vec3 direction) {
    vec4 clip = projectionMatrix * vec4(mat3(viewMatrix) * direction, 0.0);
    return vec4(clip.xy, 0.99999 * clip.w, clip.w);
  }
`;

const CELESTIAL_VERTEX = /* glsl */ `
  ${SKY_PROJECTION_GLSL}
  attribute vec2 cornerOffset;
  attribute vec3 tint;

  void main() {
    vOffset = sign(cornerOffset);
    vColor = tint * starLevel;
    // Offset in screen space, so that the moon stays round at the edge of a wide view.
    gl_Position = projectToSky(position);
    gl_Position.xy += cornerOffset * vec2(projectionMatrix[0].x, projectionMatrix[1].y) * gl_Position.w;
  }
`;

const CELESTIAL_PROGRAM = {
  declarations: "varying vec2 vOffset; varying vec3 vColor;",
  vertex: CELESTIAL_VERTEX,
  settings: { transparent: true, depthWrite: false, blending: AdditiveBlending },
};

export const SKY_PROGRAM: Program = {
  declarations: "varying vec3 vDirection;",
  vertex: /* glsl */ `
    ${SKY_PROJECTION_GLSL}

    void main() {
      vDirection = position;
      gl_Position = projectToSky(position);
    }
  `,
  fragment: /* glsl */ `
    void main() {
      vec3 direction = normalize(vDirection);
      float glow = getSunGlow(direction);
      vec3 color = mix(horizonColor, zenithColor, smoothstep(0.12, 0.88, direction.y));
      color = mix(color, glowColor, 0.3 * glow + 0.5 * glow * glow * glow * glow);

      // Clouds lie in level bands, as in Korean landscape painting.
      vec2 bearing = normalize(direction.xz + 1e-5);
      vec2 noise = texture(noiseMap, 0.26 * bearing + vec2(0.0008 * time + 0.9 * direction.y, 2.1 * direction.y)).rg;
      float density = 0.85 * noise.r + 0.15 * noise.g - 0.4 * smoothstep(0.5, 0.95, direction.y);
      float cloud = 0.35 * smoothstep(0.48, 0.6, density) + 0.45 * smoothstep(0.57, 0.66, density);
      gl_FragColor = vec4(mix(color, cloudColor, cloud), 1.0);
    }
  `,
  settings: { side: BackSide, depthWrite: false },
};

export const STAR_PROGRAM: Program = {
  ...CELESTIAL_PROGRAM,
  fragment:
    "void main() { gl_FragColor = vec4(vColor * max(1.0 - length(vOffset), 0.0) * 1.6, 1.0); }",
};

/** A sphere lit from the side that `moonPhase` gives: on the right while it waxes. */
export const MOON_PROGRAM: Program = {
  ...CELESTIAL_PROGRAM,
  fragment: /* glsl */ `
    uniform float moonPhase;
    const float HALO_RADII = 3.5;

    void main() {
      vec2 offset = vOffset * HALO_RADII;
      float radius = length(offset);
      float angle = 6.2832 * moonPhase;
      vec3 facing = vec3(offset, sqrt(max(1.0 - radius * radius, 0.0)));
      float lit = smoothstep(-0.02, 0.14, dot(facing, vec3(sin(angle), 0.0, -cos(angle))));
      float albedo = 1.0 - 0.2 * smoothstep(0.45, 0.62, texture(noiseMap, 0.2 * offset).r);
      float disc = (1.0 - smoothstep(0.95, 1.0, radius)) * mix(0.05, albedo, lit);
      float halo = 0.11 * (1.0 - cos(angle)) * pow(max(1.0 - radius / HALO_RADII, 0.0), 2.0);
      gl_FragColor = vec4(vColor * max(disc, halo), 1.0);
    }
  `,
};

export const RIDGE_PROGRAM: Program = {
  declarations: "varying vec3 vPoint, vMistColor; varying vec2 vHaze;",
  vertex: /* glsl */ `
    attribute vec2 haze;

    void main() {
      vPoint = position / length(position.xz);
      vHaze = haze;
      vMistColor = getMist(position).rgb;
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }
  `,
  fragment: /* glsl */ `
    void main() {
      float drift = texture(noiseMap, vec2(0.3 * (vPoint.x + 0.6 * vPoint.z) + 0.001 * time, 1.3 * vPoint.y + 5.0 * vHaze.x)).r;
      float mistOpacity = smoothstep(0.0, 1.0, vHaze.y + 0.7 * (drift - 0.5));
      gl_FragColor = vec4(mix(ridgeColor, vMistColor, mix(vHaze.x, 0.92, mistOpacity)), 1.0);
    }
  `,
  settings: { side: DoubleSide },
};
