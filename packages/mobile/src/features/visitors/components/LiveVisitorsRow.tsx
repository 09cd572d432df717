import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { useServices } from "@/hooks/useRuntime";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { SPACE } from "@/theme/tokens";

export function LiveVisitorsRow() {
  const { t } = useTranslation();
  const { presence } = useServices();
  const isOn = useSetting("liveVisitors");
  const updateSettings = useUpdateSettings();

  if (!presence) {
    return (
      <AppText color="muted" style={styles.unavailable}>
        {t("visitors.unavailable")}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <ToggleRow
        title={t("visitors.live")}
        detail={t("visitors.liveDetail")}
        isOn={isOn}
        onChange={(liveVisitors) => updateSettings({ liveVisitors })}
        testID="live-visitors-toggle"
      />
      <AppText variant="caption" color="muted">
        {t("visitors.disclosure")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { paddingVertical: SPACE.md },
  row: { paddingBottom: SPACE.md },
});
