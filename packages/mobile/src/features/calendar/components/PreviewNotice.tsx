import { getTradition, type TraditionId } from "@pinegate/calendar";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";

type PreviewNoticeProps = { traditionId: TraditionId; onEndPreview: () => void };

/** Shown while the calendar displays a tradition other than the user's own. */
export function PreviewNotice({ traditionId, onEndPreview }: PreviewNoticeProps) {
  const { t } = useTranslation();
  const ownTradition = getTradition(useSetting("traditionId"));
  const updateSettings = useUpdateSettings();

  function adoptTradition(): void {
    updateSettings({ traditionId });
    onEndPreview();
  }

  return (
    <Panel testID="calendar-preview">
      <AppText variant="caption">
        {t("calendar.preview.message", { tradition: t(ownTradition.nameKey) })}
      </AppText>
      <ButtonRow>
        <PillButton variant="washed" label={t("common.back")} onPress={onEndPreview} />
        <PillButton
          label={t("calendar.preview.adopt")}
          onPress={adoptTradition}
          testID="calendar-adopt-tradition"
        />
      </ButtonRow>
    </Panel>
  );
}
