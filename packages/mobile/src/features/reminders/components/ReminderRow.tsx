import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { TimeInput } from "@/components/ui/time-input/TimeInput";
import { useDocument } from "@/hooks/useDocument";
import { useLayout } from "@/hooks/useLayout";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";
import { SPACE } from "@/theme/tokens";

import { useReminderScheduler } from "../hooks/useReminderScheduler";
import type { ReminderKind } from "../lib/reminderKinds";

const GLYPHS_BY_KIND = { evening: "moon", morning: "sunrise", verse: "book-open" } as const;
const GLYPH_BADGE_SIZE = 40;

export function ReminderRow({ kind }: { kind: ReminderKind }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const scheduler = useReminderScheduler();
  const { value: settings, update } = useDocument(REMINDER_SETTINGS_DOCUMENT);
  const title = t(`reminders.${kind}`);

  function setEnabled(isOn: boolean): void {
    void update((current) => ({ ...current, [`${kind}On`]: isOn }));
    if (isOn) void scheduler.requestPermission();
  }

  function setTime(time: string): void {
    void update((current) => ({ ...current, [`${kind}Time`]: time }));
  }

  return (
    <>
      <ToggleRow
        glyph={GLYPHS_BY_KIND[kind]}
        title={title}
        isOn={settings[`${kind}On`]}
        onChange={setEnabled}
        testID={`reminder-${kind}`}
      />
      {settings[`${kind}On`] && (
        <View style={[styles.timeRow, !isCompact && styles.indented]}>
          <AppText aria-hidden color="muted">
            {t("reminders.time")}
          </AppText>
          <TimeInput
            label={t("reminders.timeOf", { reminder: title })}
            value={settings[`${kind}Time`]}
            onChange={setTime}
            testID={`reminder-${kind}-time`}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  indented: { paddingStart: GLYPH_BADGE_SIZE + SPACE.md },
});
