import { useTranslation } from "react-i18next";

import { InfoNote } from "@/components/ui/info-note/InfoNote";
import { useServices } from "@/hooks/useRuntime";

export function BrowserLimitNote() {
  const { t } = useTranslation();
  const { canDeliverWhenClosed } = useServices().notifier;
  return canDeliverWhenClosed ? null : <InfoNote text={t("reminders.browserOnly")} />;
}
