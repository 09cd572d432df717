import { createGeometry, createMeshBuilder } from "./geometry/meshBuilder";
import { createSpriteBuilder } from "./geometry/spriteBuilder";
import type { Builders } from "./kit/builders";
import { addFireflies } from "./landscape/fireflies";
import { addPaths } from "./landscape/paths";
import { addRocks } from "./landscape/rocks";
import { addStreamSurface, addTerrain } from "./landscape/terrain";
import { addForest, addGardenTrees } from "./landscape/trees";
import { addUndergrowth } from "./landscape/undergrowth";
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
import { Group, Mesh, type Object3D } from "./three";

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

type Scenery = {
  /** Ordered so that the depth test rejects most of the ground's hidden pixels. */
  opaque: Object3D;
  glows: Object3D;
  /** Meshes that share the scenery's geometry and draw only its depth. */
  shadowCasters: Object3D;
  setFestival(isFestival: boolean): void;
};

export function* buildScenery(uniforms: Uniforms, siteMap: SiteMap): Generator<void, Scenery> {
  const solidMaterial = createMaterial(SOLID_PROGRAM, uniforms);
  const spriteMaterial = createMaterial(SPRITE_PROGRAM, uniforms);
  const solidShadowMaterial = createMaterial(SOLID_SHADOW_PROGRAM, uniforms);
  const spriteShadowMaterial = createMaterial(SPRITE_SHADOW_PROGRAM, uniforms);
  const glows = createSpriteBuilder();
  const sprites = createSpriteBuilder();
  const opaque = new Group();
  const shadowCasters = new Group();

  for (const batch of BATCHES) {
    const mesh = createMeshBuilder();
    for (const addStructure of batch) {
      addStructure({ mesh, sprites, glows, siteMap });
      yield;
    }
    const geometry = mesh.createGeometry();
    opaque.add(new Mesh(geometry, solidMaterial));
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

  const ground = new Group().add(
    new Mesh(createGeometry(addTerrain), createMaterial(GROUND_PROGRAM, uniforms)),
    new Mesh(createGeometry(addStreamSurface), createMaterial(WATER_PROGRAM, uniforms)),
  );
  ground.name = "ground";
  return {
    opaque: opaque.add(
      festival,
      createBuddha(uniforms),
      new Mesh(spriteGeometry, spriteMaterial),
      ground,
    ),
    glows: new Mesh(glows.createGeometry(), createMaterial(GLOW_PROGRAM, uniforms)),
    shadowCasters: shadowCasters.add(festivalCaster),
    setFestival(isFestival) {
      festival.visible = isFestival;
      festivalCaster.visible = isFestival;
    },
  };
}
