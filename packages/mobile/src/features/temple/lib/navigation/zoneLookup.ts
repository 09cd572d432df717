import type { ZoneId } from "@/lib/zones";

import { ZONES } from "../../data/places";
import { containsPoint, type Point } from "../planGeometry";

export function getZoneAt({ x, z }: Point): ZoneId {
  for (let index = 0; index < ZONES.length; index++) {
    if (containsPoint(ZONES[index]!.area, x, z)) return ZONES[index]!.id;
  }
  return "courtyard";
}
