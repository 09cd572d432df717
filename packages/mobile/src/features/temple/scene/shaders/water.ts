import type { Program } from "./createMaterial";

/** Two layers of noise drift east at different speeds, as ripples and as foam along the banks. */
export const WATER_PROGRAM: Program = {
  declarations: "varying vec3 vPoint, vShadowCoord; varying vec4 vMist; varying float vAcross;",
  vertex: /* glsl */ `
    attribute vec3 patternCoord;

    void main() {
      vPoint = position;
      vAcross = 2.0 * patternCoord.y - 1.0;
      vShadowCoord = getShadowCoord(position, normal);
      vMist = getMist(position);
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }
  `,
  fragment: /* glsl */ `
    const vec3 DEEP = vec3(0.13, 0.42, 0.46);
    const vec3 SHALLOW = vec3(0.42, 0.62, 0.52);

    void main() {
      float swell = texture(noiseMap, vec2(0.05 * vPoint.x - 0.03 * time, 0.2 * vAcross)).r;
      float ripple = texture(noiseMap, vec2(0.045 * vPoint.x - 0.045 * time, 0.33 * vAcross + 0.12 * swell)).g;
      float bank = abs(vAcross);
      float foam = smoothstep(0.76, 0.82, ripple + 0.24 * smoothstep(0.55, 0.9, bank));
      float sunlit = texture(shadowMap, vShadowCoord + vec3(0.004 * (ripple - 0.5), 0.0, 0.0));
      vec3 light = applyLamplight(skyLight + sunLight * (0.4 + 0.6 * sunlit), texture(siteMap, getSiteCoord(vPoint)).g);

      float grazing = 1.0 - normalize(cameraPosition - vPoint).y;
      vec3 color = mix(DEEP, SHALLOW, smoothstep(0.2, 1.1, bank + swell - 0.5)) * light;
      color = mix(color, horizonColor, grazing * grazing * (0.12 + 0.45 * smoothstep(0.42, 0.62, ripple)));
      color = mix(color, 0.95 * light, 0.7 * foam);
      gl_FragColor = vec4(mix(color, vMist.rgb, vMist.a), 1.0);
    }
  `,
};
