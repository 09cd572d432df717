import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { ChangeAnnouncement } from "@/components/change-announcement/ChangeAnnouncement";
import { AppText } from "@/components/ui/app-text/AppText";
import { getTextStyle } from "@/components/ui/app-text/getTextStyle";
import { Chip } from "@/components/ui/chip/Chip";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useFormatters } from "@/i18n/useFormatters";
import { useLanguage } from "@/i18n/useLanguage";
import { DURATION_MIN_RANGE } from "@/store/timerPresets";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { getFontScale } from "@/theme/fontScale";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { parseNumberField, stepDuration } from "../lib/timerForm";
import type { TimerFormProps } from "./timerFormProps";

const COMMON_DURATIONS_MIN = [5, 10, 15, 20, 30, 45, 60];
const NUMERAL_SIZE = 60;

export function DurationPicker({ form, onChange }: TimerFormProps) {
  const { t } = useTranslation();
  const { formatDigits, formatDuration } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const numeralStyle = getTextStyle("display", useLanguage(), NUMERAL_SIZE / getFontScale());
  const durationMin = form.isOpenEnded ? null : parseNumberField(form, "durationMin");
  const isInvalid = durationMin === null && !form.isOpenEnded;
  const caption = isInvalid
    ? t("common.numberRange", DURATION_MIN_RANGE)
    : t(form.isOpenEnded ? "timer.noEndHint" : "timer.duration");
  const spokenText = durationMin === null ? caption : formatDuration(durationMin * 60);

  const setText = (text: string) => onChange({ ...form, durationMin: text, isOpenEnded: false });
  const setMinutes = (minutes: number) => setText(formatDigits(minutes));

  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <RoundButton
          variant="washed"
          glyph="minus"
          label={t("timer.shorter")}
          onPress={() => setMinutes(stepDuration(form.durationMin, -1))}
        />
        <TextInput
          aria-label={t("timer.duration")}
          aria-invalid={isInvalid}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={form.isOpenEnded ? "" : form.durationMin}
          placeholder={form.isOpenEnded ? "∞" : undefined}
          placeholderTextColor={colors.text}
          selectionColor={colors.brand}
          onChangeText={setText}
          style={[numeralStyle, styles.input, isInvalid && styles.invalid]}
          testID="timer-duration"
        />
        <RoundButton
          variant="washed"
          glyph="plus"
          label={t("timer.longer")}
          onPress={() => setMinutes(stepDuration(form.durationMin, 1))}
        />
      </View>
      <AppText variant="caption" color={isInvalid ? "critical" : "muted"} align="center">
        {caption}
      </AppText>
      <ChangeAnnouncement value={spokenText} text={spokenText} />
      <View role="radiogroup" aria-label={t("timer.duration")} style={styles.chips}>
        {COMMON_DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDigits(minutes)}
            isSelected={minutes === durationMin}
            onPress={() => setMinutes(minutes)}
          />
        ))}
        <Chip
          label={t("timer.noEnd")}
          isSelected={form.isOpenEnded}
          onPress={() => onChange({ ...form, isOpenEnded: true })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: SPACE.xs },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.lg },
  input: {
    width: 136,
    padding: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.page,
    color: colors.text,
    textAlign: "center",
  },
  invalid: { borderColor: colors.critical },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACE.sm,
    marginTop: SPACE.sm,
  },
}));
