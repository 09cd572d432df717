import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  testIDPrefix,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          language={option.language}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={testIDPrefix && `${testIDPrefix}-${option.value}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
