import { addLathe } from "../geometry/curvedSurfaces";
import { createGeometry } from "../geometry/meshBuilder";
import { ORIGIN } from "../geometry/vector";
import { createSurface } from "../kit/surfaces";
import type { ScenePart } from "../scenePart";
import { createMaterial, type Uniforms } from "../shaders/createMaterial";
import { SMOKE_PROGRAM } from "../shaders/smoke";
import { BURNER_MOUTH } from "../structures/offerings";
import { Group, type Material, Mesh, PlaneGeometry, Uniform } from "../three";

const STICK = { radius: 0.006, height: 0.26, emberHeight: 0.025 };
/** The shader shapes the ribbon, so its size only sets the bounds for culling. */
const RIBBON = { size: 3, segmentCount: 40 };
const RISE_SECONDS = 6;

export function createIncense(material: Material, uniforms: Uniforms): ScenePart {
  const { radius, height, emberHeight } = STICK;
  const stick = createGeometry((mesh) => {
    addLathe(
      mesh,
      ORIGIN,
      [
        [radius, 0],
        [radius, height],
      ],
      4,
      createSurface("plain", 0xc9b078),
    );
    addLathe(
      mesh,
      ORIGIN,
      [
        [radius * 1.5, height],
        [radius, height + emberHeight],
      ],
      4,
      createSurface("paper", 0xff4010, { glow: 1 }),
    );
  });
  const smokeHeightFraction = new Uniform(0);
  const smoke = new Mesh(
    new PlaneGeometry(RIBBON.size, RIBBON.size, 1, RIBBON.segmentCount),
    createMaterial(SMOKE_PROGRAM, { ...uniforms, smokeHeightFraction }),
  );
  const object = new Group().add(new Mesh(stick, material), smoke.translateY(height + emberHeight));
  object.position.set(...BURNER_MOUTH);
  return {
    object,
    update({ secondsSinceIncenseLit }) {
      object.visible = secondsSinceIncenseLit !== null;
      smokeHeightFraction.value = Math.min((secondsSinceIncenseLit ?? 0) / RISE_SECONDS, 1);
    },
  };
}
