import { useTranslation } from "react-i18next";

import { useUpdateSettings } from "@/hooks/useSetting";
import { LANGUAGE_CODES, LANGUAGE_NAMES } from "@/i18n/languages";
import { useLanguage } from "@/i18n/useLanguage";

import { ChipGroup } from "../ui/chip/ChipGroup";

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) => ({
  value: code,
  label: LANGUAGE_NAMES[code],
  language: code,
}));

export function LanguagePicker() {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  return (
    <ChipGroup
      label={t("common.screens.languages")}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(locale) => updateSettings({ locale })}
      testIDPrefix="language"
    />
  );
}
