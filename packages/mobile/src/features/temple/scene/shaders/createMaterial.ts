import { type IUniform, ShaderMaterial, type ShaderMaterialParameters } from "../three";
import { COMMON_GLSL } from "./common";

export type Uniforms = Record<string, IUniform>;

/** `declarations` are prepended to both stages. */
export type Program = {
  declarations: string;
  vertex: string;
  fragment: string;
  settings?: ShaderMaterialParameters;
};

/** `uniforms` are shared by reference, so one update reaches every material. */
export function createMaterial(
  { declarations, vertex, fragment, settings }: Program,
  uniforms: Uniforms,
): ShaderMaterial {
  return new ShaderMaterial({
    ...settings,
    uniforms,
    vertexShader: COMMON_GLSL + declarations + vertex,
    fragmentShader: COMMON_GLSL + declarations + fragment,
  });
}
