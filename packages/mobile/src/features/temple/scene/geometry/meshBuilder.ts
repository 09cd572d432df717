import type { HexColor } from "../color";
import { PATTERN_LAYERS, type PatternId } from "../textures/patterns";
import { createInterleavedGeometry } from "./interleavedGeometry";
import type { Vector } from "./vector";

export type Surface = {
  pattern: PatternId;
  /** Multiplies the pattern. */
  color: HexColor;
  /** Metres per repeat of the pattern. At 0 the pattern is stretched over each face. */
  tileSize: number;
  /** 0 to 1: how brightly lamplight shines through the pattern's paper. */
  glow: number;
  /** 0 to 1. */
  gloss: number;
  /** Floors receive the site map's contact shade. */
  isFloor: boolean;
};

/** Local +z is a part's front. A yaw of a quarter turn makes it face east. */
type Placement = { x?: number; y?: number; z?: number; yaw?: number };

export type MeshBuilder = ReturnType<typeof createMeshBuilder>;

const LAYOUT = { position: 3, normal: 3, tint: 3, patternCoord: 3, finish: 3 };

/** Accumulates parts into one geometry, and so one draw call. */
export function createMeshBuilder() {
  const values: number[] = [];
  const indices: number[] = [];
  let vertexCount = 0;
  let frame = { x: 0, y: 0, z: 0, yaw: 0, sine: 0, cosine: 1 };

  /** Converts a point of the current frame to site coordinates. */
  function toSitePoint(point: Vector): Vector {
    const { x, y, z, sine, cosine } = frame;
    return [
      x + point[0] * cosine + point[2] * sine,
      y + point[1],
      z + point[2] * cosine - point[0] * sine,
    ];
  }

  return {
    toSitePoint,
    getVertexCount: () => vertexCount,

    addVertex(
      point: Vector,
      normal: Vector,
      u: number,
      v: number,
      surface: Surface,
      brightness: number,
    ): void {
      const { sine, cosine } = frame;
      const { color } = surface;
      const scale = brightness / 255;
      // oxfmt-ignore
      values.push(
        frame.x + point[0] * cosine + point[2] * sine, frame.y + point[1], frame.z + point[2] * cosine - point[0] * sine,
        normal[0] * cosine + normal[2] * sine, normal[1], normal[2] * cosine - normal[0] * sine,
        (color >> 16) * scale, ((color >> 8) & 255) * scale, (color & 255) * scale,
        u, v, PATTERN_LAYERS[surface.pattern],
        surface.glow, surface.gloss, surface.isFloor ? 1 : 0,
      );
      vertexCount++;
    },

    /** Takes vertex indices, anticlockwise as seen from outside. */
    addTriangle(first: number, second: number, third: number): void {
      indices.push(first, second, third);
    },

    /** Runs `addParts` in a coordinate frame nested in the current one. */
    withPlacement({ x = 0, y = 0, z = 0, yaw = 0 }: Placement, addParts: () => void): void {
      const parent = frame;
      const origin = toSitePoint([x, y, z]);
      frame = {
        x: origin[0],
        y: origin[1],
        z: origin[2],
        yaw: parent.yaw + yaw,
        sine: Math.sin(parent.yaw + yaw),
        cosine: Math.cos(parent.yaw + yaw),
      };
      addParts();
      frame = parent;
    },

    createGeometry: () => createInterleavedGeometry(LAYOUT, values, indices),
  };
}

export function createGeometry(addParts: (mesh: MeshBuilder) => void) {
  const mesh = createMeshBuilder();
  addParts(mesh);
  return mesh.createGeometry();
}
