import type { Observance } from "@pinegate/calendar";
import type { TFunction } from "i18next";

export function formatObservanceNames(observances: Observance[], t: TFunction): string {
  return observances.map(({ nameKey }) => t(nameKey)).join(" · ");
}
