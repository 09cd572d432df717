import { getLocalDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";

import { AlertText } from "@/components/ui/announcement/AlertText";
import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useFormatters } from "@/i18n/useFormatters";
import type { BillingService } from "@/services/billing/billingService";

import { useEntitlement } from "../hooks/useEntitlement";
import { usePurchase } from "../hooks/usePurchase";

const STATUS_TONES = {
  none: "neutral",
  active: "brand",
  expired: "critical",
  pending: "highlight",
} as const;

export function SubscriptionCard({ billing }: { billing: BillingService }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlement = useEntitlement();
  const { product, message, isBusy, subscribe, restore } = usePurchase(billing);
  if (!entitlement) return <Spinner />;

  const { status, expiresAt } = entitlement;
  const canSubscribe = status === "none" || status === "expired";
  return (
    <Panel>
      <StatusPill
        label={t(`subscription.status.${status}`)}
        tone={STATUS_TONES[status]}
        testID="subscription-status"
      />
      {product && (
        <AppText variant="title">
          {t("subscription.monthlyPrice", { price: product.price })}
        </AppText>
      )}
      {expiresAt && (
        <AppText color="muted">
          {t("subscription.paidUntil", { date: formatDate(getLocalDate(Date.parse(expiresAt))) })}
        </AppText>
      )}
      {message && (
        <AlertText color={message === "storeUnreachable" ? "critical" : "muted"}>
          {t(`subscription.${message}`)}
        </AlertText>
      )}
      {canSubscribe && (
        <PillButton
          size="large"
          label={t("subscription.subscribe")}
          disabled={isBusy}
          onPress={subscribe}
          testID="subscription-subscribe"
        />
      )}
      <PillButton
        variant="washed"
        label={t("subscription.restore")}
        disabled={isBusy}
        onPress={restore}
        testID="subscription-restore"
      />
    </Panel>
  );
}
