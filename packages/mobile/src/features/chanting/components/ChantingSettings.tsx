import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { RangeInput } from "@/components/ui/range-input/RangeInput";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { SPACE } from "@/theme/tokens";

import { ChantSourcePicker } from "./ChantSourcePicker";

export function ChantingSettings() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isOn = useSetting("chantingOn");
  const volume = useSetting("chantingVolume");
  const isPrivateListeningOn = useSetting("backgroundAudio");
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title={t("chanting.title")}>
      <ToggleRow
        title={t("chanting.play")}
        isOn={isOn}
        onChange={(chantingOn) => updateSettings({ chantingOn })}
        testID="chanting-toggle"
      />
      <View style={styles.volume}>
        <RangeInput
          label={t("chanting.volume")}
          value={Math.round(volume * 100)}
          valueText={formatPercent(volume)}
          min={0}
          max={100}
          step={5}
          onChange={(percent) => updateSettings({ chantingVolume: percent / 100 })}
          testID="chanting-volume"
        />
      </View>
      <ToggleRow
        title={t("chanting.privateListening")}
        detail={t("chanting.privateListeningDetail")}
        isOn={isPrivateListeningOn}
        onChange={(backgroundAudio) => updateSettings({ backgroundAudio })}
        testID="private-listening-toggle"
      />
      <ChantSourcePicker />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ volume: { paddingTop: SPACE.md, paddingBottom: SPACE.xs } });
