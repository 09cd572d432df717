import { Matrix4 } from "../three";

const CHIN_Y = 0.706;
const SCALE = 1.2;
const BOW_RADIANS = 0.13;

/** Places the head on the body. It is large and slightly bowed, as on statues that are seen from below. */
export const HEAD_TO_STATUE = new Matrix4()
  .makeTranslation(0, CHIN_Y - 0.034, 0.004)
  .multiply(new Matrix4().makeRotationX(BOW_RADIANS))
  .multiply(new Matrix4().makeScale(SCALE, SCALE, SCALE))
  .multiply(new Matrix4().makeTranslation(0, -CHIN_Y, 0));

export const STATUE_TO_HEAD = HEAD_TO_STATUE.clone().invert();
