import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Figure } from "@/components/ui/figure/Figure";
import { Panel } from "@/components/ui/panel/Panel";
import { Section } from "@/components/ui/section/Section";
import { Segments } from "@/components/ui/segments/Segments";
import { useFirstWeekday } from "@/i18n/useFirstWeekday";
import { useFormatters } from "@/i18n/useFormatters";
import { buildMonthWeeks, getWeekDates } from "@/lib/buildMonthWeeks";
import { getIsoMonth } from "@/lib/isoMonth";
import type { TotalsByDate } from "@/lib/practice/practiceTotals";

import {
  buildChartBars,
  CHART_METRICS,
  type ChartMetric,
  getDefaultMetric,
} from "../lib/chartBars";
import { BarChart } from "./BarChart";

const PERIODS = ["week", "month"] as const;

/** Charts the week or month that contains `date`. */
export function ChartCard({ date, totalsByDate }: { date: IsoDate; totalsByDate: TotalsByDate }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const firstWeekday = useFirstWeekday();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("week");
  const [chosenMetric, setChosenMetric] = useState<ChartMetric | null>(null);

  const dates =
    period === "week"
      ? getWeekDates(date, firstWeekday)
      : buildMonthWeeks(getIsoMonth(date), firstWeekday)
          .flat()
          .filter((cell) => cell !== null);
  const metric = chosenMetric ?? getDefaultMetric(dates, totalsByDate);
  const bars = buildChartBars(dates, totalsByDate, metric);
  const periodTotal = bars.reduce((sum, { total }) => sum + total, 0);
  const isTime = metric === "time";
  const formatValue = isTime && periodTotal > 0 ? formatDuration : formatNumber;
  const rangeText = [dates[0] ?? date, dates.at(-1) ?? date]
    .map((end) => formatDate(end, "dayMonth"))
    .join(" – ");
  const barDescriptions = bars
    .filter(({ total }) => total > 0)
    .map((bar) => `${formatDate(bar.date, "dayMonth")}: ${formatValue(bar.total)}`);

  function formatMinutes(durationSec: number): string {
    const minuteCount = Math.floor(durationSec / 60);
    return minuteCount > 0 ? formatNumber(minuteCount) : formatDuration(durationSec);
  }

  return (
    <Section title={t("log.chart.title")}>
      <Panel>
        <Segments
          label={t("log.chart.title")}
          options={PERIODS.map((value) => ({ value, label: t(`log.chart.${value}`) }))}
          value={period}
          onChange={setPeriod}
          testIDPrefix="log-period"
        />
        <Figure value={formatValue(periodTotal)} caption={rangeText} testID="log-chart-total" />
        <BarChart
          bars={bars}
          period={period}
          selectedDate={date}
          unitLabel={t(isTime ? "log.minutes" : "log.count")}
          formatBarValue={isTime ? formatMinutes : formatNumber}
          formatScaleValue={formatValue}
          description={[rangeText, ...barDescriptions].join(", ")}
        />
        <Segments
          label={t("log.kind")}
          options={CHART_METRICS.map((value) => ({
            value,
            label: value === "time" ? t("log.chart.time") : t(`common.practiceTypes.${value}`),
          }))}
          value={metric}
          onChange={setChosenMetric}
          testIDPrefix="log-metric"
        />
      </Panel>
    </Section>
  );
}
