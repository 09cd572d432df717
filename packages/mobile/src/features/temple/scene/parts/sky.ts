import { createRandom } from "../../lib/createRandom";
import { getPhaseWeight } from "../../lib/dayPhase";
import { dimColor, mixColors } from "../color";
import { createSpriteBuilder, type Sprite } from "../geometry/spriteBuilder";
import { addScaled, FULL_TURN, getRadial } from "../geometry/vector";
import { createRidgeGeometry } from "../landscape/ridges";
import { MOON_DIRECTION } from "../lighting/presets";
import type { ScenePart } from "../scenePart";
import { createMaterial, type Program, type Uniforms } from "../shaders/createMaterial";
import { MOON_PROGRAM, RIDGE_PROGRAM, SKY_PROGRAM, STAR_PROGRAM } from "../shaders/sky";
import { BoxGeometry, type BufferGeometry, Group, Mesh } from "../three";

const STAR_COUNT = 340;
/** Sizes in the sky are in radians. The moon's includes its halo. */
const MOON: Sprite = { centre: MOON_DIRECTION, width: 0.34, height: 0.34, color: 0xd2b070 };

function createStars(): Sprite[] {
  const random = createRandom(53);
  return Array.from({ length: STAR_COUNT }, () => {
    const height = random(0.2, 1);
    const magnitude = random() ** 3;
    const size = 0.006 + 0.005 * magnitude;
    return {
      centre: addScaled(
        [0, height, 0],
        getRadial(random(0, FULL_TURN)),
        Math.sqrt(1 - height * height),
      ),
      width: size,
      height: size,
      color: dimColor(mixColors(0xc8dcff, 0xfff0d0, random()), 0.45 + 0.55 * magnitude),
    };
  });
}

function createSpriteGeometry(sprites: Sprite[]): BufferGeometry {
  const builder = createSpriteBuilder();
  sprites.forEach(builder.addSprite);
  return builder.createGeometry();
}

/** Everything beyond the forest: ridges, sky, stars and the moon. */
export function createSky(uniforms: Uniforms): ScenePart {
  function createLayer(geometry: BufferGeometry, program: Program): Mesh {
    return Object.assign(new Mesh(geometry, createMaterial(program, uniforms)), {
      frustumCulled: false,
    });
  }

  const nightSky = new Group().add(
    createLayer(createSpriteGeometry(createStars()), STAR_PROGRAM),
    createLayer(createSpriteGeometry([MOON]), MOON_PROGRAM),
  );
  return {
    object: new Group().add(
      createLayer(createRidgeGeometry(), RIDGE_PROGRAM),
      createLayer(new BoxGeometry(), SKY_PROGRAM),
      nightSky,
    ),
    update(frame) {
      nightSky.visible = getPhaseWeight("night", frame.localHour) > 0;
    },
  };
}
