import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Spinner } from "@/components/ui/spinner/Spinner";

import type { Loadable } from "../hooks/useLoadedValue";

/** Shows a spinner or a failure, and nothing once the value is loaded. */
export function LoadStatus({ loadable }: { loadable: Loadable<unknown> }) {
  const { t } = useTranslation();
  // Nothing loads without focus, so a spinner would animate unseen.
  const isFocused = useIsFocused();
  if (!isFocused || loadable.value !== undefined) return null;
  if (!loadable.hasFailed) return <Spinner />;
  return (
    <MessageCard glyph="circle-alert" title={t("texts.loadFailed")}>
      <PillButton variant="washed" label={t("common.retry")} onPress={loadable.retry} />
    </MessageCard>
  );
}
