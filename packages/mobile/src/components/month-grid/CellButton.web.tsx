import { View } from "react-native";

import { AppPressable } from "../ui/app-pressable/AppPressable";
import type { CellButtonProps } from "./cellButtonProps";

// An aria-label on a button must repeat its visible text, here abbreviations in another script.
// The button takes its name from its content instead, which is described as one graphic.
export function CellButton({ label, children, ...pressableProps }: CellButtonProps) {
  return (
    <AppPressable role="button" {...pressableProps}>
      <View role="img" aria-label={label}>
        {children}
      </View>
    </AppPressable>
  );
}
