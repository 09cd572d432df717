import { useTranslation } from "react-i18next";

import { LanguagePicker } from "@/components/language-picker/LanguagePicker";
import { AppText } from "@/components/ui/app-text/AppText";
import { Page } from "@/components/ui/page/Page";

export function LanguagesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.languages")} parentRoute="/more" testID="languages-screen">
      <LanguagePicker />
      <AppText variant="caption" color="muted">
        {t("more.translationNote")}
      </AppText>
    </Page>
  );
}
