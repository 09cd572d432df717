export { describeLunarDate } from "./format/describeLunarDate";
export { formatNativeDate, formatNativeMonths, getNativeLanguageTag } from "./format/nativeDate";
export { lunarDate, type LunarDate } from "./lunarDate";
export { getMoonPhase } from "./moonPhase";
export { findCounterparts } from "./observances/counterparts";
export { getDaySets } from "./observances/daySets";
export {
  observancesBetween,
  type Observance,
  type ObservanceKind,
} from "./observances/observancesBetween";
export { findRetreat, type Retreat } from "./observances/retreats";
export { DAY_SET_IDS, type DaySetId } from "./observances/tableTypes";
export { clampToSupportedRange, isSupportedDate, SUPPORTED_RANGE } from "./supportedRange";
export { getTradition, TRADITION_IDS, type TraditionId } from "./traditions";
