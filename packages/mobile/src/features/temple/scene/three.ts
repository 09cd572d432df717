// Metro bundles whole modules, and three's main entry is one module that holds the entire library.
export { OrthographicCamera } from "three/src/cameras/OrthographicCamera.js";
export { PerspectiveCamera } from "three/src/cameras/PerspectiveCamera.js";
export {
  AdditiveBlending,
  BackSide,
  DoubleSide,
  DynamicDrawUsage,
  LessEqualCompare,
  LinearFilter,
  LinearMipmapLinearFilter,
  RGFormat,
  RedFormat,
  RepeatWrapping,
  UnsignedShortType,
} from "three/src/constants.js";
export { BufferAttribute } from "three/src/core/BufferAttribute.js";
export { BufferGeometry } from "three/src/core/BufferGeometry.js";
export { InstancedBufferAttribute } from "three/src/core/InstancedBufferAttribute.js";
export { InterleavedBuffer } from "three/src/core/InterleavedBuffer.js";
export { InterleavedBufferAttribute } from "three/src/core/InterleavedBufferAttribute.js";
export { Object3D } from "three/src/core/Object3D.js";
export { Uniform } from "three/src/core/Uniform.js";
export { BoxGeometry } from "three/src/geometries/BoxGeometry.js";
export { PlaneGeometry } from "three/src/geometries/PlaneGeometry.js";
export { Material } from "three/src/materials/Material.js";
export {
  ShaderMaterial,
  type ShaderMaterialParameters,
} from "three/src/materials/ShaderMaterial.js";
export { Box3 } from "three/src/math/Box3.js";
export { MathUtils } from "three/src/math/MathUtils.js";
export { Matrix4 } from "three/src/math/Matrix4.js";
export { Sphere } from "three/src/math/Sphere.js";
export { Vector3 } from "three/src/math/Vector3.js";
export { Group } from "three/src/objects/Group.js";
export { InstancedMesh } from "three/src/objects/InstancedMesh.js";
export { Mesh } from "three/src/objects/Mesh.js";
export { WebGLRenderTarget } from "three/src/renderers/WebGLRenderTarget.js";
export { WebGLRenderer } from "three/src/renderers/WebGLRenderer.js";
export type { IUniform } from "three/src/renderers/shaders/UniformsLib.js";
export { Scene } from "three/src/scenes/Scene.js";
export { DataArrayTexture } from "three/src/textures/DataArrayTexture.js";
export { DataTexture } from "three/src/textures/DataTexture.js";
export { DepthTexture } from "three/src/textures/DepthTexture.js";
export { Texture } from "three/src/textures/Texture.js";
