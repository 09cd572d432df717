import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useCalendars } from "expo-localization";

import { useFormatters } from "@/i18n/useFormatters";
import { parseWallClockTime } from "@/lib/wallClockTime";

import { PillButton } from "../pill-button/PillButton";
import { getPickerProps } from "./getPickerProps";
import type { TimeInputProps } from "./timeInputProps";

// Android's picker is a dialog, so a button shows the value and opens it.
export function TimeInput(props: TimeInputProps) {
  const { formatTime } = useFormatters();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  const { hour, minute } = parseWallClockTime(props.value);
  const timeText = formatTime(hour, minute);
  return (
    <PillButton
      variant="washed"
      label={timeText}
      accessibilityLabel={`${props.label}, ${timeText}`}
      onPress={() => DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour })}
      testID={props.testID}
    />
  );
}
