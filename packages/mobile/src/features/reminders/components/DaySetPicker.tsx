import { type DaySetId, getDaySets, getTradition } from "@pinegate/calendar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AlertText } from "@/components/ui/announcement/AlertText";
import { AppText } from "@/components/ui/app-text/AppText";
import { Chip } from "@/components/ui/chip/Chip";
import { Panel } from "@/components/ui/panel/Panel";
import { Section } from "@/components/ui/section/Section";
import { useDocument } from "@/hooks/useDocument";
import { useSetting } from "@/hooks/useSetting";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";
import { SPACE } from "@/theme/tokens";

import { getSelectedDaySetIds, setDaySetSelected } from "../lib/daySetSelection";

export function DaySetPicker() {
  const { t } = useTranslation();
  const traditionId = useSetting("traditionId");
  const { value: settings, update } = useDocument(REMINDER_SETTINGS_DOCUMENT);
  const selectedIds = getSelectedDaySetIds(settings, traditionId);

  function toggleDaySet(id: DaySetId): void {
    void update((current) =>
      setDaySetSelected(current, traditionId, id, !selectedIds.includes(id)),
    );
  }

  return (
    <Section title={t("reminders.daySets")}>
      <Panel>
        <AppText color="muted">
          {t("calendar.traditionLabel", { tradition: t(getTradition(traditionId).nameKey) })}
        </AppText>
        <View role="group" aria-label={t("reminders.daySets")} style={styles.chips}>
          {getDaySets(traditionId).map(({ id, nameKey }) => (
            <Chip
              key={id}
              role="checkbox"
              label={t(nameKey)}
              isSelected={selectedIds.includes(id)}
              onPress={() => toggleDaySet(id)}
              testID={`day-set-${id}`}
            />
          ))}
        </View>
        {selectedIds.length === 0 && (
          <AlertText variant="caption" color="critical">
            {t("reminders.noDaySets")}
          </AlertText>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
