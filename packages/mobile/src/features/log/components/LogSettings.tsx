import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { Segments } from "@/components/ui/segments/Segments";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { DAY_END_HOURS } from "@/store/settings";
import { SPACE } from "@/theme/tokens";

export function LogSettings() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const showStreak = useSetting("showStreak");
  const dayEndHour = useSetting("dayEndHour");
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title={t("common.screens.log")}>
      <ToggleRow
        title={t("log.showStreak")}
        isOn={showStreak}
        onChange={(isOn) => updateSettings({ showStreak: isOn })}
        testID="settings-show-streak"
      />
      <View style={styles.dayEnd}>
        <AppText variant="label">{t("log.dayEnd")}</AppText>
        <Segments
          label={t("log.dayEnd")}
          options={DAY_END_HOURS.map((value) => ({ value, label: formatTime(value, 0) }))}
          value={dayEndHour}
          onChange={(hour) => updateSettings({ dayEndHour: hour })}
          testIDPrefix="settings-day-end"
        />
        <AppText variant="caption" color="muted">
          {t("log.dayEndHint")}
        </AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ dayEnd: { gap: SPACE.sm, paddingVertical: SPACE.md } });
