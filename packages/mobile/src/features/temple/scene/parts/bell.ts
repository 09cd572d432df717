import { BELL_PAVILION, SIDES } from "../../data/sitePlan";
import { createGeometry } from "../geometry/meshBuilder";
import type { ScenePart } from "../scenePart";
import { BELL_BEAM_HEIGHT } from "../structures/bellPavilion";
import {
  addGreatBell,
  addLogRope,
  addStrikingLog,
  BELL_RADIUS,
  LOG,
} from "../structures/greatBell";
import { Group, type Material, Mesh } from "../three";

const BELL_OFFSET = -0.3;
const LOG_REST_Z = BELL_OFFSET + BELL_RADIUS + LOG.gap + LOG.length / 2;
const DRAW_BACK_METRES = 0.8;
const VIBRATION = {
  decaySeconds: 5,
  durationSeconds: 28,
  radiansPerSecond: 44,
  swell: 0.014,
  swayRadians: 0.012,
  swayRadiansPerSecond: 2.6,
};

export function createBell(material: Material): ScenePart {
  const bell = new Mesh(createGeometry(addGreatBell), material);
  const log = new Mesh(createGeometry(addStrikingLog), material);
  const ropeGeometry = createGeometry(addLogRope);
  const [nearRope, farRope] = SIDES.map((side) =>
    new Mesh(ropeGeometry, material).translateZ(LOG_REST_Z + (side * LOG.ropeSpacing) / 2),
  ) as [Mesh, Mesh];
  const object = new Group().add(bell.translateZ(BELL_OFFSET), log, nearRope, farRope);
  object.position.set(BELL_PAVILION.x, BELL_PAVILION.level + BELL_BEAM_HEIGHT, BELL_PAVILION.z);

  return {
    object,
    update({ bellLogSwing, secondsSinceBellStrike, isMotionReduced }) {
      const travel = bellLogSwing * (bellLogSwing > 0 ? LOG.gap : DRAW_BACK_METRES);
      const angle = Math.asin(travel / LOG.ropeLength);
      nearRope.rotation.x = angle;
      farRope.rotation.x = angle;
      log.position.set(0, -LOG.ropeLength * Math.cos(angle), LOG_REST_Z - travel);

      const seconds =
        secondsSinceBellStrike < VIBRATION.durationSeconds && !isMotionReduced
          ? secondsSinceBellStrike
          : 0;
      const amplitude = Math.exp(-seconds / VIBRATION.decaySeconds);
      const swell = VIBRATION.swell * amplitude * Math.sin(seconds * VIBRATION.radiansPerSecond);
      bell.scale.set(1 + swell, 1, 1 - swell);
      bell.rotation.x =
        VIBRATION.swayRadians * amplitude * Math.sin(seconds * VIBRATION.swayRadiansPerSecond);
    },
  };
}
