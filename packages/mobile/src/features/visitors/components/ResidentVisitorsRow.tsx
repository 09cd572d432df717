import { useTranslation } from "react-i18next";

import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";

export function ResidentVisitorsRow() {
  const { t } = useTranslation();
  const isOn = useSetting("residentVisitors");
  const updateSettings = useUpdateSettings();
  return (
    <ToggleRow
      title={t("visitors.residents")}
      detail={t("visitors.residentsDetail")}
      isOn={isOn}
      onChange={(residentVisitors) => updateSettings({ residentVisitors })}
      testID="resident-visitors-toggle"
    />
  );
}
