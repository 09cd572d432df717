import { TextInput, type TextInputProps } from "react-native";

import { useLanguage } from "@/i18n/useLanguage";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { getInheritedLanguageProps } from "../app-text/getLanguageProps";
import { getFieldBoxStyle } from "./getFieldBoxStyle";

type FieldInputProps = TextInputProps & { label: string; isInvalid: boolean };

export function FieldInput({ label, isInvalid, style, ...inputProps }: FieldInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      selectionColor={colors.brand}
      // Digits have no direction of their own from which to align the field.
      {...(inputProps.inputMode === "numeric" && getInheritedLanguageProps(language))}
      {...inputProps}
      style={[styles.input, style, isInvalid && styles.invalid]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { minHeight: CONTROL_SIZE.regular, ...getFieldBoxStyle(colors), color: colors.text },
  invalid: { borderColor: colors.critical },
}));
