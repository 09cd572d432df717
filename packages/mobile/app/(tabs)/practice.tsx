import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

export default function PracticeRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.practice")} testID="practice-screen">
      {null}
    </Page>
  );
}
