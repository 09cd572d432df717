import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/list-row/RowGroup";

import { LiveVisitorsRow } from "./LiveVisitorsRow";
import { ResidentVisitorsRow } from "./ResidentVisitorsRow";

export function VisitorSettings() {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("visitors.title")}>
      <LiveVisitorsRow />
      <ResidentVisitorsRow />
    </RowGroup>
  );
}
