import { TextInput, type TextInputProps, View } from "react-native";

import { useLanguage } from "@/i18n/useLanguage";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AlertText } from "../announcement/AlertText";
import { AppText } from "../app-text/AppText";
import { getAppLanguageProps } from "../app-text/getLanguageProps";
import { getTextStyle } from "../app-text/getTextStyle";
import { getFieldBoxStyle } from "./getFieldBoxStyle";

type FieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
};

export function Field({ label, hint, error, ...inputProps }: FieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        // Digits have no direction of their own from which to align the field.
        {...(inputProps.inputMode === "numeric" && getAppLanguageProps(language))}
        {...inputProps}
        style={[getTextStyle("body", language, 17), styles.input, Boolean(error) && styles.invalid]}
      />
      {error ? (
        <AlertText variant="caption" color="critical">
          {error}
        </AlertText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: CONTROL_SIZE.regular,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    ...getFieldBoxStyle(colors),
    color: colors.text,
  },
  invalid: { borderColor: colors.critical },
}));
