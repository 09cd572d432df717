import * as v from "valibot";

import type { IntegerRange } from "./parseInteger";

export function createIntegerSchema({ min, max }: IntegerRange) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
