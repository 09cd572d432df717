import { CONTROL_SIZE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { RangeInputProps } from "./rangeInputProps";

// The community slider ignores the keyboard in browsers.
export function RangeTrack({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  onCommit,
  testID,
}: RangeInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      step={step}
      onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
      onPointerUp={(event) => onCommit?.(event.currentTarget.valueAsNumber)}
      onKeyUp={(event) => onCommit?.(event.currentTarget.valueAsNumber)}
      data-testid={testID}
      style={{
        width: "100%",
        height: CONTROL_SIZE.regular,
        margin: 0,
        accentColor: colors.brand,
        colorScheme: scheme,
      }}
    />
  );
}
