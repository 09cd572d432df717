import { useTranslation } from "react-i18next";

import { Panel } from "@/components/ui/panel/Panel";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { usePracticeTotals } from "@/hooks/usePracticeTotals";
import { useSetting } from "@/hooks/useSetting";
import { usePracticeDate } from "@/hooks/useToday";
import { useFormatters } from "@/i18n/useFormatters";
import { computeStreaks } from "@/lib/practice/streak";

import { useBackupController, useIsBackupBusy } from "../hooks/useBackup";
import { getTitleKey, type ImportPreview } from "../lib/importPreview";
import { CardHeader } from "./CardHeader";
import { RecordCounts } from "./RecordCounts";
import { SummaryRow } from "./SummaryRow";

export function PreviewSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const { clearPreviewAndStatus } = useBackupController();
  const isBusy = useIsBackupBusy();
  const totalsByDate = usePracticeTotals();
  const today = usePracticeDate();
  const showStreak = useSetting("showStreak");
  const { dates, durationSec } = preview.summary;
  const firstDate = dates[0];
  const lastDate = dates.at(-1);
  const streaks = totalsByDate && computeStreaks([...Object.keys(totalsByDate), ...dates], today);

  return (
    <Panel testID="import-preview">
      <CardHeader
        glyph="upload"
        title={t(getTitleKey(preview))}
        detail={preview.file.name}
        action={
          <RoundButton
            glyph="x"
            label={t("common.cancel")}
            disabled={isBusy}
            onPress={clearPreviewAndStatus}
            testID="import-cancel"
          />
        }
      />
      <RecordCounts records={preview.newRecords} />
      {firstDate && lastDate && (
        <>
          <SummaryRow
            label={t("backup.preview.duration")}
            value={formatDuration(durationSec)}
            testID="import-duration"
          />
          <SummaryRow
            label={t("backup.preview.firstDate")}
            value={formatDate(firstDate)}
            testID="import-first-date"
          />
          <SummaryRow
            label={t("backup.preview.lastDate")}
            value={formatDate(lastDate)}
            testID="import-last-date"
          />
        </>
      )}
      {showStreak && streaks && (
        <SummaryRow
          label={t("log.currentStreak")}
          value={formatNumber(streaks.current)}
          testID="import-streak"
        />
      )}
      {preview.existingSessionCount > 0 && (
        <SummaryRow
          label={t("backup.preview.existing")}
          value={formatNumber(preview.existingSessionCount)}
          testID="import-existing"
        />
      )}
    </Panel>
  );
}
