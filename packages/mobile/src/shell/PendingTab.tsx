import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

import type { Tab } from "./tabs";

/** The title of a tab that was pressed before it was preloaded, shown until its screen renders. */
export function PendingTab({ screen }: Pick<Tab, "screen">) {
  const { t } = useTranslation();
  return <Page title={t(`common.screens.${screen}`)} isScrollable={false} testID="pending-tab" />;
}
