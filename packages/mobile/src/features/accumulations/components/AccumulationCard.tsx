import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhraseText } from "@/components/phrase-options/PhraseText";
import { usePhraseContent } from "@/components/phrase-options/usePhraseContent";
import { AppText } from "@/components/ui/app-text/AppText";
import { Figure } from "@/components/ui/figure/Figure";
import { Meter } from "@/components/ui/meter/Meter";
import { Panel } from "@/components/ui/panel/Panel";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import type { Accumulation } from "@/store/accumulations";
import { SPACE } from "@/theme/tokens";

import type { AccumulationProgress } from "../lib/computeProgress";
import { OpenCounterButton } from "./OpenCounterButton";

type AccumulationCardProps = {
  accumulation: Accumulation;
  progress: AccumulationProgress;
  onEdit: () => void;
};

export function AccumulationCard({ accumulation, progress, onEdit }: AccumulationCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { isCompact } = useLayout();
  const subject = usePhraseContent(accumulation.phraseId, t("common.practiceTypes.bow"));
  const { count, remainingCount, dailyAverage, finishDate } = progress;

  return (
    <Panel testID="accumulation-card">
      <View style={styles.header}>
        <PhraseText phrase={{ ...subject, meaningKey: null }} />
        <RoundButton
          glyph="pencil"
          variant="washed"
          label={t("accumulations.edit")}
          onPress={onEdit}
          testID="accumulation-edit"
        />
      </View>
      <View accessible style={styles.count}>
        <AppText
          variant={isCompact ? "heading" : "figure"}
          color="brand"
          testID="accumulation-count"
        >
          {formatNumber(count)}
        </AppText>
        <AppText color="muted">
          {t("common.counter.ofGoal", { goal: accumulation.targetCount })}
        </AppText>
      </View>
      <Meter fraction={count / accumulation.targetCount} label={subject.text} />
      {remainingCount === 0 ? (
        <StatusPill tone="highlight" label={t("accumulations.complete")} />
      ) : (
        <>
          <View style={styles.figures}>
            <Figure value={formatNumber(remainingCount)} caption={t("accumulations.remaining")} />
            <Figure
              value={formatNumber(Math.round(dailyAverage))}
              caption={t("accumulations.dailyAverage")}
            />
          </View>
          <AppText
            variant={finishDate ? "label" : "caption"}
            color={finishDate ? "highlightText" : "muted"}
            align="center"
            testID="accumulation-finish"
          >
            {finishDate
              ? t("accumulations.finishDate", { date: formatDate(finishDate) })
              : t("accumulations.noFinishDate")}
          </AppText>
          <OpenCounterButton phraseId={accumulation.phraseId} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: SPACE.md,
  },
  count: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: SPACE.md,
  },
});
