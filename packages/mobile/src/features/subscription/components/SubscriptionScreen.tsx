import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { Page } from "@/components/ui/page/Page";
import { useServices } from "@/hooks/useRuntime";

import { SubscriptionCard } from "./SubscriptionCard";

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  return (
    <Page title={t("common.screens.subscription")} parentRoute="/more" testID="subscription-screen">
      {billing ? (
        <>
          <MessageCard
            glyph="heart"
            title={t("subscription.title")}
            message={t("subscription.benefit")}
          />
          <SubscriptionCard billing={billing} />
        </>
      ) : (
        <MessageCard
          glyph="heart"
          title={t("subscription.unavailable")}
          message={t("subscription.allFree")}
        />
      )}
    </Page>
  );
}
