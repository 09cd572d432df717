import DateTimePicker from "@react-native-community/datetimepicker";

import { useTheme } from "@/theme/useTheme";

import { getPickerProps } from "./getPickerProps";
import type { TimeInputProps } from "./timeInputProps";

/** The iOS implementation. */
export function TimeInput(props: TimeInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.brand}
      accessibilityLabel={props.label}
      testID={props.testID}
    />
  );
}
