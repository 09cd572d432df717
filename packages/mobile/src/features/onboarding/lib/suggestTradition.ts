import type { TraditionId } from "@pinegate/calendar/traditions";

import type { LanguageCode } from "@/i18n/languages";

const TRADITIONS_BY_REGION: Record<string, TraditionId> = {
  TH: "thailand",
  LA: "laos",
  KH: "cambodia",
  MM: "myanmar",
  LK: "sri-lanka",
  CN: "china",
  TW: "taiwan",
  HK: "hong-kong-macau",
  MO: "hong-kong-macau",
  SG: "singapore-malaysia",
  MY: "singapore-malaysia",
  KR: "korea",
  VN: "vietnam",
  JP: "japan",
  MN: "mongolia",
  BT: "bhutan",
};

// A language of one tradition outranks the region, since emigrants keep their own calendar.
const TRADITIONS_BY_LANGUAGE: Partial<Record<LanguageCode, TraditionId>> = {
  th: "thailand",
  lo: "laos",
  km: "cambodia",
  my: "myanmar",
  si: "sri-lanka",
  ms: "singapore-malaysia",
  ko: "korea",
  vi: "vietnam",
  ja: "japan",
  bo: "tibet",
  mn: "mongolia",
  dz: "bhutan",
};

const CHINESE_TRADITIONS: Partial<Record<LanguageCode, TraditionId>> = {
  "zh-Hans": "china",
  "zh-Hant": "taiwan",
};

export function suggestTradition(language: LanguageCode, regionCode: string | null): TraditionId {
  return (
    TRADITIONS_BY_LANGUAGE[language] ??
    TRADITIONS_BY_REGION[regionCode ?? ""] ??
    CHINESE_TRADITIONS[language] ??
    "korea"
  );
}
