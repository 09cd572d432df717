import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useFormatters } from "@/i18n/useFormatters";
import type { TimerPreset } from "@/store/timerPresets";

type PresetRowProps = {
  preset: TimerPreset;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
};

export function PresetRow({ preset, isSelected, onSelect, onEdit }: PresetRowProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const duration =
    preset.durationMin === null ? t("timer.noEnd") : formatDuration(preset.durationMin * 60);

  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <ListRow
          title={preset.name}
          detail={`${duration} · ${t(`timer.sounds.${preset.sound}`)}`}
          isSelected={isSelected}
          onPress={onSelect}
        />
      </View>
      <RoundButton
        glyph="pencil"
        label={t("timer.presets.edit", { name: preset.name })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  option: { flex: 1, minWidth: 0 },
});
