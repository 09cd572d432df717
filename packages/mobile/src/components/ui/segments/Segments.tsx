import { useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { AppPressable } from "../app-pressable/AppPressable";
import { AppText } from "../app-text/AppText";
import type { ChoiceOption, ChoiceProps } from "../chip/choice";

type SegmentsProps<Value> = Omit<ChoiceProps<Value>, "options"> & {
  options: readonly (ChoiceOption<Value> & { accessibilityLabel?: string })[];
};

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  testIDPrefix,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const [isWrapped, setIsWrapped] = useState(false);
  const detectWrap = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setIsWrapped(layout.y >= CONTROL_SIZE.regular);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapped && styles.wrappedTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={option === options.at(-1) ? detectWrap : undefined}
            testID={testIDPrefix && `${testIDPrefix}-${option.value}`}
            style={({ pressed }) => [
              styles.segment,
              isWrapped && styles.wrappedSegment,
              pressed && styles.pressed,
              isSelected && (isWrapped ? styles.wrappedSelected : styles.selected),
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? "brand" : "muted"}
              align="center"
              language={option.language}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: CONTROL_SIZE.regular,
    minWidth: CONTROL_SIZE.regular,
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  // One track around several rows looks broken, so wrapped segments become separate pills.
  wrappedTrack: { gap: SPACE.sm, backgroundColor: "transparent" },
  wrappedSegment: {
    borderWidth: 1.5,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  wrappedSelected: { borderColor: colors.brand, backgroundColor: colors.raised },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.card },
  pressed: { backgroundColor: colors.rule, transform: PRESSED_TRANSFORM },
}));
