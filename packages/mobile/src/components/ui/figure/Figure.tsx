import { View } from "react-native";

import type { ColorRole } from "@/theme/palettes";

import { AppText } from "../app-text/AppText";

type FigureProps = {
  value: string;
  caption: string;
  size?: "regular" | "large";
  color?: ColorRole;
  /** Identifies the value alone. */
  testID?: string;
};

export function Figure({ value, caption, size = "regular", color, testID }: FigureProps) {
  return (
    <View accessible>
      <AppText
        variant={size === "large" ? "figure" : "title"}
        color={color}
        align="center"
        testID={testID}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
}
