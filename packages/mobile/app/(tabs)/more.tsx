import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

export default function MoreRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.more")} testID="more-screen">
      {null}
    </Page>
  );
}
