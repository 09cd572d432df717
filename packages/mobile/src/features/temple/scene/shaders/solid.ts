import { DoubleSide } from "../three";
import type { Program } from "./createMaterial";

/** Buildings, stone and trunks. Light is computed per vertex, and only looked up per pixel. */
export const SOLID_PROGRAM: Program = {
  declarations: /* glsl */ `
    varying vec3 vPatternCoord, vShadowCoord, vAmbient, vSun, vAdded;
    varying float vGlow, vFloor;
    varying vec2 vSiteCoord;
  `,
  vertex: /* glsl */ `
    attribute vec3 tint, patternCoord, finish;

    void main() {
      vec3 point = (modelMatrix * vec4(position, 1.0)).xyz;
      vec3 facing = mat3(modelMatrix) * normal;
      float indoor = getIndoorWeight(point + 0.05 * facing);
      vec4 mist = getMist(point);
      mist.a *= 1.0 - 0.7 * indoor;
      vec3 color = tint * (1.0 - mist.a);

      float lamplight = textureLod(siteMap, getSiteCoord(point + 0.8 * facing), 0.0).g;
      // Lamps hang below the roofs, so they light the eaves and not the tiles.
      lamplight *= 1.0 - smoothstep(3.2, 4.6, point.y) * max(smoothstep(0.0, 0.3, facing.y), smoothstep(7.0, 12.0, point.y));
      vAmbient = color * mix(applyLamplight(getAmbientLight(facing), lamplight), getIndoorLight(point, facing), indoor);
      vSun = color * sunLight * smoothstep(0.0, 0.85, dot(facing, sunDirection)) * (1.0 - indoor);
      vSun *= 1.0 - lamplight * lampLevel;

      vec3 mirrored = reflect(normalize(point - cameraPosition), facing);
      float highlight = pow(max(dot(mirrored, sunDirection), 0.0), 6.0);
      vec3 sheen = sunLight * highlight * 0.7
        + applyLamplight(horizonColor, lamplight) * 0.24 * smoothstep(0.1, 1.0, mirrored.y);
      vAdded = mist.rgb * mist.a + finish.y * mix(sheen, LAMP_COLOR * 0.3 * max(mirrored.z, 0.0), indoor);

      vGlow = finish.x * max(lampLevel, indoor * 0.6);
      vFloor = finish.z;
      vSiteCoord = getSiteCoord(point);
      vPatternCoord = patternCoord;
      vShadowCoord = getShadowCoord(point, facing);
      gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
    }
  `,
  fragment: /* glsl */ `
    const vec3 LIT_PAPER = vec3(1.0, 0.74, 0.36);

    void main() {
      // Biased sharper, because patterns stretched along a beam would otherwise blur.
      vec4 pattern = texture(patterns, vPatternCoord, -0.8);
      vec3 color = pattern.rgb * vAmbient;
      if (vSun.r > 0.0) color += pattern.rgb * vSun * textureLod(shadowMap, vShadowCoord, 0.0);
      if (vFloor > 0.5) color *= 1.0 - 0.7 * textureLod(siteMap, vSiteCoord, 0.0).r;
      gl_FragColor = vec4(mix(color + vAdded, LIT_PAPER, vGlow * (1.0 - pattern.a)), 1.0);
    }
  `,
};

export const SOLID_SHADOW_PROGRAM: Program = {
  declarations: "",
  vertex: "void main() { gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0); }",
  fragment: "void main() { gl_FragColor = vec4(1.0); }",
  settings: { side: DoubleSide },
};
