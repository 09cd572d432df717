import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Sphere,
  Vector3,
} from "../three";

/** Attribute names and their component counts, in order. `position` comes first. */
type VertexLayout = Record<string, number>;

function getBoundingSphere(values: number[], stride: number): Sphere {
  const minimum = [Infinity, Infinity, Infinity];
  const maximum = [-Infinity, -Infinity, -Infinity];
  for (let axis = 0; axis < 3; axis++) {
    for (let offset = axis; offset < values.length; offset += stride) {
      const value = values[offset]!;
      if (value < minimum[axis]!) minimum[axis] = value;
      if (value > maximum[axis]!) maximum[axis] = value;
    }
  }
  return new Box3(new Vector3(...minimum), new Vector3(...maximum)).getBoundingSphere(new Sphere());
}

export function createInterleavedGeometry(
  layout: VertexLayout,
  values: number[],
  indices: number[],
): BufferGeometry {
  const stride = Object.values(layout).reduce((sum, size) => sum + size);
  const buffer = new InterleavedBuffer(new Float32Array(values), stride);
  const geometry = new BufferGeometry();
  let offset = 0;
  for (const [name, size] of Object.entries(layout)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  geometry.setIndex(new BufferAttribute(new Uint32Array(indices), 1));
  // three's computeBoundingSphere is several times slower without a JIT, and runs in the first frame.
  geometry.boundingSphere = getBoundingSphere(values, stride);
  return geometry;
}
