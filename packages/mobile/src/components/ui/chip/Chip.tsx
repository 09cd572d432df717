import { type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { AppPressable } from "../app-pressable/AppPressable";
import { AppText } from "../app-text/AppText";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  language?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  language,
  style,
  testID,
}: ChipProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.chip,
        pressed && styles.pressed,
        isSelected && styles.selected,
        style,
      ]}
    >
      <AppText
        variant="label"
        color={isSelected ? "brandLabel" : "text"}
        align="center"
        language={language}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    justifyContent: "center",
    minHeight: CONTROL_SIZE.regular,
    minWidth: CONTROL_SIZE.large,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1.5,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  pressed: { backgroundColor: colors.brandWash, transform: PRESSED_TRANSFORM },
}));
