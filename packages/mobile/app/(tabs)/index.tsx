import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

export default function TempleRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.temple")} testID="temple-screen">
      {null}
    </Page>
  );
}
