import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";

import { AppPressable } from "../app-pressable/AppPressable";
import { AppText } from "../app-text/AppText";

type SnackProps = { text: string; action?: { label: string; onPress: () => void } };

export function Snack({ text, action }: SnackProps) {
  const styles = useStyles();
  return (
    <View style={[styles.snack, !action && styles.passive]} testID="snack">
      <AppText color="page" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <AppPressable
          role="button"
          onPress={action.onPress}
          testID="snack-action"
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="label" color="page" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  snack: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    maxWidth: "100%",
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  // Taps pass through, so that a message never swallows a count.
  passive: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingVertical: SPACE.md },
  action: {
    justifyContent: "center",
    minHeight: CONTROL_SIZE.regular,
    minWidth: CONTROL_SIZE.regular,
  },
  actionLabel: { textDecorationLine: "underline" },
  pressed: { opacity: 0.6 },
}));
