import { type BufferGeometry, Group, type Material, Mesh, type Object3D } from "three";

import { createGeometry, createMeshBuilder } from "./geometry/meshBuilder";
import { createSpriteBuilder } from "./geometry/spriteBuilder";
import type { Builders } from "./kit/builders";
import { addFireflies } from "./landscape/fireflies";
import { addPaths } from "./landscape/paths";
import { addRocks } from "./landscape/rocks";
import { addStreamSurface, addTerrain } from "./landscape/terrain";
import { addForest, addGardenTrees } from "./landscape/trees";
import { addUndergrowth } from "./landscape/undergrowth";
import { RENDER_ORDER, type ScenePart } from "./scenePart";
import { createMaterial, type Uniforms } from "./shaders/createMaterial";
import { GROUND_PROGRAM } from "./shaders/ground";
import { SOLID_PROGRAM, SOLID_SHADOW_PROGRAM } from "./shaders/solid";
import { GLOW_PROGRAM, SPRITE_PROGRAM, SPRITE_SHADOW_PROGRAM } from "./shaders/sprite";
import { WATER_PROGRAM } from "./shaders/water";
import { addAltar } from "./structures/altar";
import { addBellPavilion } from "./structures/bellPavilion";
import { addBench } from "./structures/bench";
import { addBuddhaHair, createBuddha } from "./structures/buddha";
import { addCourtyard } from "./structures/courtyard";
import { addForestPavilion } from "./structures/forestPavilion";
import { addGate } from "./structures/gate";
import { addHallInterior } from "./structures/hallInterior";
import { addFestivalLanterns, addLanternStrings } from "./structures/lanternStrings";
import { addMainHall } from "./structures/mainHall";
import { addNoticeBoard } from "./structures/noticeBoard";
import { addOfferings } from "./structures/offerings";
import { addSauceJars } from "./structures/sauceJars";
import { addStoneBridge } from "./structures/stoneBridge";
import { addStoneLanterns } from "./structures/stoneLanterns";
import { addStonePagoda } from "./structures/stonePagoda";
import { addSutraLibrary } from "./structures/sutraLibrary";
import { addWaterBasin } from "./structures/waterBasin";
import type { SiteMap } from "./textures/siteMap";

/** Structures that are merged, drawn and culled together. */
type Batch = ((builders: Builders) => void)[];

const BATCHES: Batch[] = [
  [addGate, addStoneBridge],
  [addMainHall],
  [addHallInterior, addAltar, addOfferings, addBuddhaHair],
  [addBellPavilion, addNoticeBoard, addWaterBasin],
  [addSutraLibrary, addStonePagoda, addBench],
  [addForestPavilion],
  [addSauceJars],
  [
    addCourtyard,
    addLanternStrings,
    addStoneLanterns,
    addPaths,
    addRocks,
    addUndergrowth,
    addGardenTrees,
    addForest,
    addFireflies,
  ],
];

/** Builds the static geometry, and adds meshes that share it to `shadowCasters`. */
export function* buildScenery(
  uniforms: Uniforms,
  siteMap: SiteMap,
  shadowCasters: Object3D,
): Generator<void, ScenePart> {
  const solidMaterial = createMaterial(SOLID_PROGRAM, uniforms);
  const spriteMaterial = createMaterial(SPRITE_PROGRAM, uniforms);
  const solidShadowMaterial = createMaterial(SOLID_SHADOW_PROGRAM, uniforms);
  const spriteShadowMaterial = createMaterial(SPRITE_SHADOW_PROGRAM, uniforms);
  const glows = createSpriteBuilder();
  const sprites = createSpriteBuilder();
  const object = new Group();

  function createLayer(geometry: BufferGeometry, material: Material, renderOrder: number): Mesh {
    return Object.assign(new Mesh(geometry, material), { renderOrder });
  }

  for (const batch of BATCHES) {
    const mesh = createMeshBuilder();
    for (const addStructure of batch) {
      addStructure({ mesh, sprites, glows, siteMap });
      yield;
    }
    const geometry = mesh.createGeometry();
    object.add(new Mesh(geometry, solidMaterial));
    shadowCasters.add(new Mesh(geometry, solidShadowMaterial));
    yield;
  }

  const spriteGeometry = sprites.createGeometry();
  shadowCasters.add(new Mesh(spriteGeometry, spriteShadowMaterial));
  yield;

  const festivalBuilders = {
    mesh: createMeshBuilder(),
    sprites: createSpriteBuilder(),
    glows,
    siteMap,
  };
  addFestivalLanterns(festivalBuilders);
  const festivalGeometry = festivalBuilders.sprites.createGeometry();
  const festivalCaster = new Mesh(festivalGeometry, spriteShadowMaterial);
  const festival = new Group().add(
    new Mesh(festivalBuilders.mesh.createGeometry(), solidMaterial),
    new Mesh(festivalGeometry, spriteMaterial),
  );
  yield;

  object.add(
    festival,
    createBuddha(uniforms),
    createLayer(spriteGeometry, spriteMaterial, RENDER_ORDER.sprites),
    createLayer(
      createGeometry(addTerrain),
      createMaterial(GROUND_PROGRAM, uniforms),
      RENDER_ORDER.ground,
    ),
    createLayer(
      createGeometry(addStreamSurface),
      createMaterial(WATER_PROGRAM, uniforms),
      RENDER_ORDER.ground,
    ),
    createLayer(glows.createGeometry(), createMaterial(GLOW_PROGRAM, uniforms), RENDER_ORDER.glows),
  );
  festival.visible = false;
  return {
    object,
    update(frame) {
      if (festival.visible === frame.isFestival) return;
      festival.visible = frame.isFestival;
      if (frame.isFestival) shadowCasters.add(festivalCaster);
      else shadowCasters.remove(festivalCaster);
    },
  };
}
