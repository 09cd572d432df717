export const TRADITION_IDS = [
  "thailand",
  "laos",
  "cambodia",
  "myanmar",
  "sri-lanka",
  "china",
  "taiwan",
  "hong-kong-macau",
  "singapore-malaysia",
  "korea",
  "vietnam",
  "japan",
  "tibet",
  "mongolia",
  "bhutan",
] as const;

export type TraditionId = (typeof TRADITION_IDS)[number];

export type TraditionFamily = "theravada" | "east-asian" | "tibetan";

export type LunarStyle =
  | "thai"
  | "lao"
  | "khmer"
  | "burmese"
  | "sinhala"
  | "chinese"
  | "korean"
  | "vietnamese"
  | "japanese"
  | "tibetan"
  | "mongolian"
  | "bhutanese";

type CalcMethod =
  | "lunisolar_thai"
  | "lunisolar_burmese"
  | "poya"
  | "chinese"
  | "chinese_utc7"
  | "chinese_utc9"
  | "tibetan_phugpa"
  | "tibetan_togs_buyant"
  | "tibetan_bhutanese";

export type Tradition = {
  id: TraditionId;
  nameKey: `traditions.${TraditionId}`;
  family: TraditionFamily;
  lunarStyle: LunarStyle;
  calcMethod: CalcMethod;
};

const TRADITIONS: Record<TraditionId, Omit<Tradition, "id" | "nameKey">> = {
  thailand: { family: "theravada", lunarStyle: "thai", calcMethod: "lunisolar_thai" },
  laos: { family: "theravada", lunarStyle: "lao", calcMethod: "lunisolar_thai" },
  cambodia: { family: "theravada", lunarStyle: "khmer", calcMethod: "lunisolar_thai" },
  myanmar: { family: "theravada", lunarStyle: "burmese", calcMethod: "lunisolar_burmese" },
  "sri-lanka": { family: "theravada", lunarStyle: "sinhala", calcMethod: "poya" },
  china: { family: "east-asian", lunarStyle: "chinese", calcMethod: "chinese" },
  taiwan: { family: "east-asian", lunarStyle: "chinese", calcMethod: "chinese" },
  "hong-kong-macau": { family: "east-asian", lunarStyle: "chinese", calcMethod: "chinese" },
  "singapore-malaysia": { family: "east-asian", lunarStyle: "chinese", calcMethod: "chinese" },
  korea: { family: "east-asian", lunarStyle: "korean", calcMethod: "chinese_utc9" },
  vietnam: { family: "east-asian", lunarStyle: "vietnamese", calcMethod: "chinese_utc7" },
  japan: { family: "east-asian", lunarStyle: "japanese", calcMethod: "chinese_utc9" },
  tibet: { family: "tibetan", lunarStyle: "tibetan", calcMethod: "tibetan_phugpa" },
  mongolia: { family: "tibetan", lunarStyle: "mongolian", calcMethod: "tibetan_togs_buyant" },
  bhutan: { family: "tibetan", lunarStyle: "bhutanese", calcMethod: "tibetan_bhutanese" },
};

export function getTradition(id: TraditionId): Tradition {
  if (!TRADITION_IDS.includes(id)) {
    throw new RangeError(
      `traditionId must be one of ${TRADITION_IDS.join(", ")}, received "${id}"`,
    );
  }
  return { id, nameKey: `traditions.${id}`, ...TRADITIONS[id] };
}
