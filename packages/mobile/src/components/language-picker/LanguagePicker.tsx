import { useTranslation } from "react-i18next";

import { useUpdateSettings } from "@/hooks/useSetting";
import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from "@/i18n/languages";
import { loadCatalogue } from "@/i18n/loadCatalogue";
import { useLanguage } from "@/i18n/useLanguage";
import { showSnack } from "@/store/snackStore";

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

  function selectLanguage(locale: LanguageCode): void {
    loadCatalogue(locale).then(
      () => updateSettings({ locale }),
      () => showSnack({ text: t("common.checkConnection") }),
    );
  }

  return (
    <ChipGroup
      label={t("common.screens.languages")}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={selectLanguage}
      isJustified
      testIDPrefix="language"
    />
  );
}
