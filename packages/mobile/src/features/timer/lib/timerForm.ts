import { clamp } from "@/lib/clamp";
import { parseInteger, parseIntegerInRange } from "@/lib/parseInteger";
import {
  DURATION_MIN_RANGE,
  INTERVAL_MIN_RANGE,
  SETTLE_SEC_RANGE,
  type TimerConfig,
} from "@/store/timerPresets";

export const NUMBER_FIELD_RANGES = {
  durationMin: DURATION_MIN_RANGE,
  settleSec: SETTLE_SEC_RANGE,
  intervalMin: INTERVAL_MIN_RANGE,
};

export type NumberFieldName = keyof typeof NUMBER_FIELD_RANGES;

/** A `TimerConfig` whose numbers are the text that the user typed. */
export type TimerForm = Omit<TimerConfig, NumberFieldName> &
  Record<NumberFieldName, string> & { isOpenEnded: boolean };

const FALLBACK_DURATION_MIN = 20;
const DURATION_STEP_MIN = 5;

export function buildTimerForm(
  config: TimerConfig,
  formatDigits: (value: number) => string,
): TimerForm {
  const formatOptional = (value: number) => (value === 0 ? "" : formatDigits(value));
  const { startBell, endBell, endStrikeCount, sound } = config;
  return {
    startBell,
    endBell,
    endStrikeCount,
    sound,
    isOpenEnded: config.durationMin === null,
    durationMin: formatDigits(config.durationMin ?? FALLBACK_DURATION_MIN),
    settleSec: formatOptional(config.settleSec),
    intervalMin: formatOptional(config.intervalMin),
  };
}

/** Returns null if the text is not an integer in the field's range. Blank text is 0. */
export function parseNumberField(form: TimerForm, field: NumberFieldName): number | null {
  return parseIntegerInRange(form[field].trim() || "0", NUMBER_FIELD_RANGES[field]);
}

/** Returns null if any field is invalid. */
export function parseTimerForm(form: TimerForm): TimerConfig | null {
  const { isOpenEnded, ...fields } = form;
  const durationMin = isOpenEnded ? null : parseNumberField(form, "durationMin");
  const settleSec = parseNumberField(form, "settleSec");
  const intervalMin = parseNumberField(form, "intervalMin");
  if (settleSec === null || intervalMin === null || (durationMin === null && !isOpenEnded))
    return null;
  return { ...fields, durationMin, settleSec, intervalMin };
}

/** Moves to the adjacent multiple of five minutes, or by single minutes below five. */
export function stepDuration(durationText: string, direction: 1 | -1): number {
  const currentMin = parseInteger(durationText) ?? 0;
  const stepMin = currentMin + direction < DURATION_STEP_MIN ? 1 : DURATION_STEP_MIN;
  const round = direction === 1 ? Math.floor : Math.ceil;
  const nextMin = (round(currentMin / stepMin) + direction) * stepMin;
  return clamp(nextMin, DURATION_MIN_RANGE.min, DURATION_MIN_RANGE.max);
}
