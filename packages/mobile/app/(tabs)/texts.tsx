import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

export default function TextsRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.texts")} testID="texts-screen">
      {null}
    </Page>
  );
}
