import { getTradition, type TraditionId } from "../traditions";
import { BHUTAN } from "./tables/bhutan";
import { CAMBODIA } from "./tables/cambodia";
import { CHINA, HONG_KONG_MACAU, SINGAPORE_MALAYSIA, TAIWAN } from "./tables/china";
import { JAPAN } from "./tables/japan";
import { KOREA } from "./tables/korea";
import { LAOS } from "./tables/laos";
import { MONGOLIA } from "./tables/mongolia";
import { MYANMAR } from "./tables/myanmar";
import { SRI_LANKA } from "./tables/sriLanka";
import { THAILAND } from "./tables/thailand";
import { TIBET } from "./tables/tibet";
import { VIETNAM } from "./tables/vietnam";
import type { ObservanceTable } from "./tableTypes";

const TABLES = {
  thailand: THAILAND,
  laos: LAOS,
  cambodia: CAMBODIA,
  myanmar: MYANMAR,
  "sri-lanka": SRI_LANKA,
  china: CHINA,
  taiwan: TAIWAN,
  "hong-kong-macau": HONG_KONG_MACAU,
  "singapore-malaysia": SINGAPORE_MALAYSIA,
  korea: KOREA,
  vietnam: VIETNAM,
  japan: JAPAN,
  tibet: TIBET,
  mongolia: MONGOLIA,
  bhutan: BHUTAN,
};

type AnyRow = (typeof TABLES)[TraditionId]["monthlyDays" | "festivals"][number];

/** `row[Field] ?? row.id` as a type, so that a row without its strings fails the app's typecheck. */
type CatalogueKey<Row extends AnyRow, Field extends string> =
  Row extends Record<Field, infer Key extends string> ? Key : Row["id"];

export type ObservanceNameKey = `observances.${CatalogueKey<AnyRow, "name">}.name`;
export type ObservanceAboutKey = `observances.${CatalogueKey<AnyRow, "about">}.about`;

export function getTable(traditionId: TraditionId): ObservanceTable {
  return TABLES[getTradition(traditionId).id];
}
