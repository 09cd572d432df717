import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Spinner } from "@/components/ui/spinner/Spinner";

import type { Loadable } from "../hooks/useLoadedValue";

/** Shows a spinner or a failure, and nothing once the value is loaded. */
export function LoadStatus({ loadable }: { loadable: Loadable<unknown> }) {
  const { t } = useTranslation();
  if (loadable.isLoading) return <Spinner />;
  if (!loadable.hasFailed) return null;
  return (
    <MessageCard glyph="circle-alert" title={t("texts.loadFailed")}>
      <PillButton variant="washed" label={t("common.retry")} onPress={loadable.retry} />
    </MessageCard>
  );
}
