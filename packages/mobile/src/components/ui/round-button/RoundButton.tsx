import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, PRESSED_TRANSFORM, RADIUS } from "@/theme/tokens";

import { AppPressable } from "../app-pressable/AppPressable";
import { Glyph } from "../glyph/Glyph";
import type { GlyphName } from "../glyph/glyphRegistry";

const GLYPH_COLORS = {
  solid: "brandLabel",
  washed: "brand",
  floating: "text",
  bare: "text",
} as const;

type RoundButtonProps = {
  glyph: GlyphName;
  /** Spoken by screen readers, since the button has no visible text. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof GLYPH_COLORS;
  size?: keyof typeof CONTROL_SIZE;
  /** When set, the button is a switch. It fills while on, unless it floats over a picture. */
  isOn?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function RoundButton({
  glyph,
  label,
  onPress,
  variant = "bare",
  size = "regular",
  isOn,
  disabled = false,
  testID,
}: RoundButtonProps) {
  const styles = useStyles();
  const diameter = CONTROL_SIZE[size];
  const shownVariant = isOn && variant !== "floating" ? "solid" : variant;
  return (
    <AppPressable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        { width: diameter, height: diameter },
        styles[shownVariant],
        disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      <Glyph name={glyph} size={diameter / 2} color={GLYPH_COLORS[shownVariant]} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  solid: { backgroundColor: colors.brand },
  washed: { backgroundColor: colors.brandWash },
  floating: { backgroundColor: colors.panel, boxShadow: shadows.floating },
  bare: {},
  disabled: { opacity: 0.35 },
  pressed: { opacity: 0.7, transform: PRESSED_TRANSFORM },
}));
