import { LinearFilter, LinearMipmapLinearFilter, RepeatWrapping, type Texture } from "../three";

/** Makes a data texture repeat, with trilinear filtering. */
export function enableTiling<Tiled extends Texture>(texture: Tiled): Tiled {
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
