import { useTranslation } from "react-i18next";

import { Field } from "@/components/ui/field/Field";

import { NUMBER_FIELD_RANGES, parseNumberField, type NumberFieldName } from "../lib/timerForm";
import type { TimerFormProps } from "./timerFormProps";

type NumberFieldProps = TimerFormProps & { name: NumberFieldName; label: string; hint?: string };

export function NumberField({ form, onChange, name, label, hint }: NumberFieldProps) {
  const { t } = useTranslation();
  const isValid = parseNumberField(form, name) !== null;
  return (
    <Field
      label={label}
      hint={hint}
      error={isValid ? undefined : t("common.numberRange", NUMBER_FIELD_RANGES[name])}
      placeholder={t("common.off")}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={form[name]}
      onChangeText={(text) => onChange({ ...form, [name]: text })}
    />
  );
}
