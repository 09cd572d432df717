import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { getTextStyle } from "@/components/ui/app-text/getTextStyle";
import { FieldInput } from "@/components/ui/field/FieldInput";
import { FieldMessage } from "@/components/ui/field/FieldMessage";
import { Segments } from "@/components/ui/segments/Segments";
import { useFormatters } from "@/i18n/useFormatters";
import { useLanguage } from "@/i18n/useLanguage";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { getFontScale } from "@/theme/fontScale";
import { SPACE } from "@/theme/tokens";

import { NUMBER_FIELD_RANGES, parseNumberField, type NumberFieldName } from "../lib/timerForm";
import type { TimerFormProps } from "./timerFormProps";

type NumberFieldProps = TimerFormProps & {
  name: NumberFieldName;
  label: string;
  /** Offered after Off as options that need no keyboard. */
  commonValues: number[];
  hint?: string;
};

const INPUT_WIDTH = 72;

export function NumberField({ form, onChange, name, label, commonValues, hint }: NumberFieldProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const styles = useStyles();
  const textStyle = getTextStyle("heading", useLanguage());
  const parsedValue = parseNumberField(form, name);
  const isInvalid = parsedValue === null;
  const setText = (text: string) => onChange({ ...form, [name]: text });

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <FieldInput
          label={label}
          isInvalid={isInvalid}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          placeholder={formatDigits(0)}
          value={form[name]}
          onChangeText={setText}
          style={[textStyle, styles.input, { width: INPUT_WIDTH * getFontScale() }]}
        />
      </View>
      {isInvalid && <FieldMessage error={t("common.numberRange", NUMBER_FIELD_RANGES[name])} />}
      <Segments
        label={label}
        options={[
          { value: 0, label: t("common.off") },
          ...commonValues.map((value) => ({ value, label: formatDigits(value) })),
        ]}
        value={parsedValue}
        onChange={(value) => setText(value ? formatDigits(value) : "")}
      />
      <FieldMessage hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACE.sm },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
  label: { flexGrow: 1, flexBasis: "60%" },
  input: { padding: 0, color: colors.brand, textAlign: "center" },
}));
