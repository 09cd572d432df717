import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";

type ChipGroupProps<Value> = ChoiceProps<Value> & {
  /** Stretches the chips to fill each row, which then holds three at most. */
  isJustified?: boolean;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isJustified,
  testIDPrefix,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          language={option.language}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isJustified && styles.justified}
          testID={testIDPrefix && `${testIDPrefix}-${option.value}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  justified: { flexGrow: 1, minWidth: "30%", paddingHorizontal: SPACE.sm },
});
