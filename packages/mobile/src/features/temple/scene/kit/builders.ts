import type { MeshBuilder } from "../geometry/meshBuilder";
import type { SpriteBuilder } from "../geometry/spriteBuilder";
import type { SiteMap } from "../textures/siteMap";

/** What a structure adds itself to. Only `mesh` has local frames; the rest take site coordinates. */
export type Builders = {
  mesh: MeshBuilder;
  sprites: SpriteBuilder;
  /** Additive haloes around flames and lanterns. */
  glows: SpriteBuilder;
  siteMap: SiteMap;
};
