import { lazy, Suspense } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";
import { Spinner } from "@/components/ui/spinner/Spinner";

const LicenceList = lazy(async () => ({ default: (await import("./LicenceList")).LicenceList }));

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("about.licences")} parentRoute="/about" testID="licences-screen">
      <Suspense fallback={<Spinner />}>
        <LicenceList />
      </Suspense>
    </Page>
  );
}
