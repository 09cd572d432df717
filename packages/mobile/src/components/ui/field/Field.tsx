import { StyleSheet, type TextInputProps, View } from "react-native";

import { useLanguage } from "@/i18n/useLanguage";
import { SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { getTextStyle } from "../app-text/getTextStyle";
import { FieldInput } from "./FieldInput";
import { FieldMessage } from "./FieldMessage";

type FieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
};

export function Field({ label, hint, error, ...inputProps }: FieldProps) {
  const language = useLanguage();
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="muted">
        {label}
      </AppText>
      <FieldInput
        label={label}
        isInvalid={Boolean(error)}
        {...inputProps}
        style={[getTextStyle("body", language, 17), styles.input]}
      />
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
