import Slider from "@react-native-community/slider";

import { CONTROL_SIZE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { RangeInputProps } from "./rangeInputProps";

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
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.brand}
      tapToSeek
      style={{ height: CONTROL_SIZE.regular }}
      testID={testID}
    />
  );
}
