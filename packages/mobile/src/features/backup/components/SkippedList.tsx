import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Section } from "@/components/ui/section/Section";

import type { SkippedEntry, SkipReason } from "../lib/parsedFile";

const INITIAL_VISIBLE_COUNT = 20;
const MAX_VALUE_LENGTH = 60;

type SkippedListProps = { entries: SkippedEntry[]; unit: "line" | "record" };

function truncateValue(value: string): string {
  return value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;
}

export function SkippedList({ entries, unit }: SkippedListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);

  function formatReason(reason: SkipReason): string {
    if (reason.kind === "missingValue")
      return t("backup.skipped.missingValue", { column: reason.column });
    if (reason.kind !== "invalidValue") return t(`backup.skipped.${reason.kind}`);
    return t("backup.skipped.invalidValue", {
      column: reason.column,
      value: truncateValue(reason.value),
    });
  }

  return (
    <Section title={t("backup.skipped.title", { total: entries.length })}>
      <Panel testID="import-skipped">
        {entries.slice(0, visibleCount).map(({ position, reason }, index) => (
          <View key={index} accessible>
            <AppText variant="label">{t(`backup.skipped.${unit}`, { position })}</AppText>
            <AppText variant="caption" color="muted">
              {formatReason(reason)}
            </AppText>
          </View>
        ))}
        {entries.length > visibleCount && (
          <PillButton
            variant="washed"
            label={t("backup.skipped.more")}
            onPress={() => setVisibleCount(visibleCount * 2)}
          />
        )}
      </Panel>
    </Section>
  );
}
