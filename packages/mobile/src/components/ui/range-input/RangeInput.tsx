import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import type { RangeInputProps } from "./rangeInputProps";
import { RangeTrack } from "./RangeTrack";

export function RangeInput(props: RangeInputProps) {
  return (
    <View>
      <View aria-hidden style={styles.header}>
        <AppText variant="label" style={styles.label}>
          {props.label}
        </AppText>
        <AppText variant="heading" color="brand">
          {props.valueText}
        </AppText>
      </View>
      <RangeTrack {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  label: { flexShrink: 1 },
});
