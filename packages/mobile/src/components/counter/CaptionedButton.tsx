import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { AppPressable } from "../ui/app-pressable/AppPressable";
import { AppText } from "../ui/app-text/AppText";
import { Glyph } from "../ui/glyph/Glyph";
import type { GlyphName } from "../ui/glyph/glyphRegistry";

type CaptionedButtonProps = {
  glyph: GlyphName;
  label: string;
  disabled: boolean;
  onPress: () => void;
  testID: string;
};

/** The label is below the glyph, so that a long translation still fits a third of a row. */
export function CaptionedButton({ glyph, label, disabled, onPress, testID }: CaptionedButtonProps) {
  const styles = useStyles();
  const color = disabled ? "muted" : "brand";
  return (
    <AppPressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.pill, disabled && styles.disabledPill]}>
        <Glyph name={glyph} color={color} />
      </View>
      <AppText variant="captionBold" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: "center", gap: 2, minWidth: "33%", maxWidth: "100%" },
  pressed: { opacity: 0.7, transform: PRESSED_TRANSFORM },
  pill: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandWash,
  },
  disabledPill: { backgroundColor: colors.rule },
  label: { alignSelf: "stretch" },
}));
