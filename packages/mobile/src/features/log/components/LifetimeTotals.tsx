import { useTranslation } from "react-i18next";

import { sumTotals, type TotalsByDate } from "@/lib/practice/practiceTotals";

import { TotalsGroup } from "./TotalsGroup";

export function LifetimeTotals({ totalsByDate }: { totalsByDate: TotalsByDate }) {
  const { t } = useTranslation();
  const totals = sumTotals(Object.values(totalsByDate));
  return <TotalsGroup title={t("log.lifetime")} totals={totals} testIDPrefix="log-lifetime" />;
}
