import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import type { ColorRole } from "@/theme/palettes";
import { CONTROL_SIZE, PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AppPressable } from "../app-pressable/AppPressable";
import { AppText } from "../app-text/AppText";
import { Glyph } from "../glyph/Glyph";
import type { GlyphName } from "../glyph/glyphRegistry";

type ButtonColors = { label: ColorRole; fill: ColorRole | null; pressedFill: ColorRole };

const VARIANT_COLORS = {
  solid: { label: "brandLabel", fill: "brand", pressedFill: "brandPressed" },
  washed: { label: "brand", fill: "brandWash", pressedFill: "rule" },
  outlined: { label: "text", fill: null, pressedFill: "rule" },
  bare: { label: "brand", fill: null, pressedFill: "brandWash" },
  destructive: { label: "critical", fill: "criticalWash", pressedFill: "rule" },
  floating: { label: "text", fill: "panel", pressedFill: "rule" },
} satisfies Record<string, ButtonColors>;

function getDisabledColors({ fill }: ButtonColors): ButtonColors {
  return { label: "muted", fill: fill && "rule", pressedFill: "rule" };
}

type PillButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof CONTROL_SIZE;
  glyph?: GlyphName;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function PillButton({
  label,
  onPress,
  variant = "solid",
  size = "regular",
  glyph,
  disabled = false,
  accessibilityLabel,
  style,
  testID,
}: PillButtonProps) {
  const { colors, shadows } = useTheme();
  const { isCompact } = useLayout();
  const roles = disabled ? getDisabledColors(VARIANT_COLORS[variant]) : VARIANT_COLORS[variant];
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compactButton,
        { minHeight: CONTROL_SIZE[size] },
        roles.fill && { backgroundColor: colors[roles.fill] },
        variant === "outlined" && { borderWidth: 1.5, borderColor: colors.outline },
        variant === "floating" && { boxShadow: shadows.floating },
        pressed && { backgroundColor: colors[roles.pressedFill], transform: PRESSED_TRANSFORM },
        style,
      ]}
    >
      {glyph && <Glyph name={glyph} size={18} color={roles.label} />}
      <AppText
        variant={size === "large" && !isCompact ? "subheading" : "label"}
        color={roles.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
  compactButton: { paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, minWidth: 0 },
});
