import { TREES } from "../../data/garden";
import { createRandom } from "../../lib/createRandom";
import { mixColors } from "../color";
import { createSpriteBuilder } from "../geometry/spriteBuilder";
import { BROADLEAF_SPECIES } from "../landscape/broadleaf";
import { getTerrainHeight } from "../landscape/terrain";
import type { ScenePart } from "../scenePart";
import { createMaterial, type Uniforms } from "../shaders/createMaterial";
import { FALLING_LEAF_PROGRAM } from "../shaders/sprite";
import { Mesh } from "../three";

const LEAVES_PER_TREE = 14;
const LEAF_SIZE = 0.12;
const SCATTER_METRES = 3.6;

/** Each sprite is placed where its leaf lands, and the shader carries it down to there. */
export function createFallingLeaves(uniforms: Uniforms): ScenePart {
  const random = createRandom(67);
  const sprites = createSpriteBuilder();
  for (const tree of TREES) {
    if (tree.species === "pine") continue;
    const { deepColor, brightColor } = BROADLEAF_SPECIES[tree.species];
    for (let leaf = 0; leaf < LEAVES_PER_TREE; leaf++) {
      const x = tree.x + random(-SCATTER_METRES, SCATTER_METRES);
      const z = tree.z + random(-SCATTER_METRES, SCATTER_METRES);
      sprites.addSprite({
        centre: [x, getTerrainHeight(x, z) - LEAF_SIZE, z],
        width: LEAF_SIZE,
        height: LEAF_SIZE,
        roll: random(0, Math.PI),
        color: mixColors(deepColor, brightColor, random()),
      });
    }
  }
  const object = new Mesh(sprites.createGeometry(), createMaterial(FALLING_LEAF_PROGRAM, uniforms));
  return {
    object,
    update(frame) {
      object.visible = !frame.isMotionReduced;
    },
  };
}
