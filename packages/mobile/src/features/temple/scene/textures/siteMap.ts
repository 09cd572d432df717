import { getEdges, type Point, type Rectangle } from "../../lib/planGeometry";
import { DataTexture, LinearFilter } from "../three";

export const SITE_MAP_AREA: Rectangle = { x: -2, z: 5, width: 80, depth: 80 };

const SIZE = 256;
const TEXEL_METRES = SITE_MAP_AREA.width / SIZE;
const CHANNELS = { contactShade: 0, lamplight: 1, bareEarth: 2, leafLitter: 3 };

export type SiteMap = ReturnType<typeof createSiteMap>;

/** A top-down texture of the grounds that holds baked shade, lamplight and ground cover. */
export function createSiteMap() {
  const texels = new Uint8ClampedArray(4 * SIZE * SIZE);
  const { west, north } = getEdges(SITE_MAP_AREA);

  return {
    /** Adds `strength` to `channel` over `area`, falling to 0 at `falloffMetres` outside it. */
    paintArea(
      channel: keyof typeof CHANNELS,
      area: Point & Partial<Rectangle>,
      falloffMetres: number,
      strength: number,
    ): void {
      const falloff = falloffMetres / TEXEL_METRES;
      const centreColumn = (area.x - west) / TEXEL_METRES - 0.5;
      const centreRow = (area.z - north) / TEXEL_METRES - 0.5;
      const halfWidth = (area.width ?? 0) / TEXEL_METRES / 2;
      const halfDepth = (area.depth ?? 0) / TEXEL_METRES / 2;
      const firstColumn = Math.max(Math.ceil(centreColumn - halfWidth - falloff), 0);
      const lastColumn = Math.min(Math.floor(centreColumn + halfWidth + falloff), SIZE - 1);
      const lastRow = Math.min(Math.floor(centreRow + halfDepth + falloff), SIZE - 1);
      const getSquaredDistance = (offset: number, halfSize: number) =>
        (Math.max(Math.abs(offset) - halfSize, 0) / falloff) ** 2;
      const columnSquaredDistances: number[] = [];
      for (let column = firstColumn; column <= lastColumn; column++)
        columnSquaredDistances.push(getSquaredDistance(column - centreColumn, halfWidth));

      for (
        let row = Math.max(Math.ceil(centreRow - halfDepth - falloff), 0);
        row <= lastRow;
        row++
      ) {
        const rowWeight = 1 - getSquaredDistance(row - centreRow, halfDepth);
        let offset = 4 * (row * SIZE + firstColumn) + CHANNELS[channel];
        for (let index = 0; index < columnSquaredDistances.length; index++, offset += 4) {
          const weight = rowWeight - columnSquaredDistances[index]!;
          if (weight > 0) texels[offset]! += 255 * strength * weight * weight * weight;
        }
      }
    },

    /** Returns 0 to 1, and 0 outside the map. */
    sampleChannel(channel: keyof typeof CHANNELS, { x, z }: Point): number {
      const column = Math.floor((x - west) / TEXEL_METRES);
      const row = Math.floor((z - north) / TEXEL_METRES);
      return column < 0 || column >= SIZE
        ? 0
        : (texels[4 * (row * SIZE + column) + CHANNELS[channel]] ?? 0) / 255;
    },

    createTexture(): DataTexture {
      const texture = new DataTexture(new Uint8Array(texels.buffer), SIZE, SIZE);
      texture.magFilter = LinearFilter;
      texture.minFilter = LinearFilter;
      texture.needsUpdate = true;
      return texture;
    },
  };
}
