export {
  describeLunarDate,
  type LunarDateDescription,
  type LunarTextKey,
} from "./format/describeLunarDate";
export {
  formatNativeDate,
  formatNativeMonths,
  getNativeLanguageTag,
  type NativeDate,
} from "./format/nativeDate";
export { lunarDate, type LunarDate } from "./lunarDate";
export { getMoonPhase } from "./moonPhase";
export { findCounterparts } from "./observances/counterparts";
export type { Adjustment } from "./observances/dateRules";
export { getDaySets, type DaySet } from "./observances/daySets";
export {
  observancesBetween,
  type Observance,
  type ObservanceKind,
} from "./observances/observancesBetween";
export { findRetreat, type Retreat } from "./observances/retreats";
export { DAY_SET_IDS, type DaySetId } from "./observances/tableTypes";
export { clampToSupportedRange, isSupportedDate, SUPPORTED_RANGE } from "./supportedRange";
export { getTradition, TRADITION_IDS, type Tradition, type TraditionId } from "./traditions";
