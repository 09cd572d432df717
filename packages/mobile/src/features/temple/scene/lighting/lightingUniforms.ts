import { DAY_PHASES, getPhaseWeight } from "../../lib/dayPhase";
import { addScaled, normalize, ORIGIN, type Vector } from "../geometry/vector";
import { Uniform } from "../three";
import { LIGHTING_PRESETS, type LightingLevels, type LightingVectors } from "./presets";

// Tuples, because V8 allocates each component when three compares a Vector3 with its uniform cache.
type LightingUniforms = Record<keyof LightingVectors, Uniform<Vector>> &
  Record<keyof LightingLevels, Uniform<number>>;

const VECTOR_NAMES = Object.keys(LIGHTING_PRESETS.day.vectors) as (keyof LightingVectors)[];
const LEVEL_NAMES = Object.keys(LIGHTING_PRESETS.day.levels) as (keyof LightingLevels)[];

export const LIGHTING_DECLARATIONS = `uniform vec3 ${VECTOR_NAMES.join(", ")};\nuniform float ${LEVEL_NAMES.join(", ")};`;

export function createLightingUniforms(): LightingUniforms {
  return Object.fromEntries([
    ...VECTOR_NAMES.map((name) => [name, new Uniform(ORIGIN)]),
    ...LEVEL_NAMES.map((name) => [name, new Uniform(0)]),
  ]) as LightingUniforms;
}

export function blendLighting(uniforms: LightingUniforms, localHour: number): void {
  for (const name of VECTOR_NAMES) uniforms[name].value = ORIGIN;
  for (const name of LEVEL_NAMES) uniforms[name].value = 0;
  for (const phase of DAY_PHASES) {
    const weight = getPhaseWeight(phase, localHour);
    const { vectors, levels } = LIGHTING_PRESETS[phase];
    for (const name of VECTOR_NAMES)
      uniforms[name].value = addScaled(uniforms[name].value, vectors[name], weight);
    for (const name of LEVEL_NAMES) uniforms[name].value += levels[name] * weight;
  }
  uniforms.sunDirection.value = normalize(uniforms.sunDirection.value);
}
