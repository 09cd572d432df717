import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Segments } from "@/components/ui/segments/Segments";
import { useFormatters } from "@/i18n/useFormatters";
import {
  BELL_SOUNDS,
  getBellSoundId,
  STRIKE_COUNTS,
  type BellSound,
} from "@/services/audio/sounds";
import { SPACE } from "@/theme/tokens";

import { useTestBell } from "../hooks/useTestBell";
import { hasIntervalBells } from "../lib/bells";
import { parseTimerForm } from "../lib/timerForm";
import { NumberField } from "./NumberField";
import type { TimerFormProps } from "./timerFormProps";

const COMMON_INTERVALS_MIN = [5, 10, 15, 30];
const COMMON_SETTLE_TIMES_SEC = [10, 20, 30, 60];

export function BellFields({ form, onChange }: TimerFormProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const playBell = useTestBell();
  const config = parseTimerForm(form);
  const isIntervalIgnored = config !== null && config.intervalMin > 0 && !hasIntervalBells(config);

  function selectSound(sound: BellSound): void {
    onChange({ ...form, sound });
    playBell(sound);
  }

  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" aria-level={2} variant="subheading">
          {t("timer.bells")}
        </AppText>
        <PillButton
          variant="washed"
          glyph="bell-ring"
          label={t("timer.testBell")}
          onPress={() =>
            playBell(getBellSoundId(form.sound, form.endBell ? form.endStrikeCount : 1))
          }
        />
      </View>
      <Segments
        label={t("timer.bells")}
        options={BELL_SOUNDS.map((sound) => ({ value: sound, label: t(`timer.sounds.${sound}`) }))}
        value={form.sound}
        onChange={selectSound}
      />
      <View>
        <ToggleRow
          title={t("timer.bellKinds.start")}
          isOn={form.startBell}
          onChange={(startBell) => onChange({ ...form, startBell })}
        />
        <ToggleRow
          title={t("timer.bellKinds.end")}
          isOn={form.endBell}
          onChange={(endBell) => onChange({ ...form, endBell })}
        />
        {form.endBell && (
          <View style={styles.row}>
            <AppText variant="label">{t("timer.strikes")}</AppText>
            <Segments
              label={t("timer.strikes")}
              options={STRIKE_COUNTS.map((count) => ({ value: count, label: formatDigits(count) }))}
              value={form.endStrikeCount}
              onChange={(endStrikeCount) => onChange({ ...form, endStrikeCount })}
            />
          </View>
        )}
      </View>
      <NumberField
        form={form}
        onChange={onChange}
        name="intervalMin"
        label={t("timer.interval")}
        commonValues={COMMON_INTERVALS_MIN}
        hint={isIntervalIgnored ? t("timer.intervalIgnored") : undefined}
      />
      <NumberField
        form={form}
        onChange={onChange}
        name="settleSec"
        label={t("timer.settle")}
        commonValues={COMMON_SETTLE_TIMES_SEC}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
});
