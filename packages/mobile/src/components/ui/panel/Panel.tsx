import { View, type ViewProps } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.panel,
    boxShadow: shadows.card,
  },
}));
