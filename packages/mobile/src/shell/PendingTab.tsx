import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

import { TABS } from "./tabs";

/** The title of a tab that was pressed before it was preloaded, shown until its screen renders. */
export function PendingTab({ routeName }: { routeName: string }) {
  const { t } = useTranslation();
  const { screen } = TABS.find((tab) => tab.routeName === routeName)!;
  return <Page title={t(`common.screens.${screen}`)} isScrollable={false} testID="pending-tab" />;
}
