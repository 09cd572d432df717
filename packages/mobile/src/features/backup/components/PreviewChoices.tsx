import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { Segments } from "@/components/ui/segments/Segments";

import type { ParseChoices } from "../lib/parsedFile";

type PreviewChoicesProps = { choices: ParseChoices; onChange: (choices: ParseChoices) => void };

/** Asks about each point that the file leaves ambiguous. */
export function PreviewChoices({ choices, onChange }: PreviewChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      {choices.dateOrder && (
        <Panel>
          <AppText variant="label">{t("backup.preview.dateOrder")}</AppText>
          <Segments
            label={t("backup.preview.dateOrder")}
            options={
              [
                { value: "monthFirst", label: t("backup.preview.monthFirst") },
                { value: "dayFirst", label: t("backup.preview.dayFirst") },
              ] as const
            }
            value={choices.dateOrder}
            onChange={(dateOrder) => onChange({ ...choices, dateOrder })}
            testIDPrefix="import-date-order"
          />
        </Panel>
      )}
      {choices.timeZone && (
        <Panel>
          <AppText variant="label">{t("backup.preview.timeZone")}</AppText>
          <Segments
            label={t("backup.preview.timeZone")}
            options={
              [
                { value: "utc", label: "UTC" },
                { value: "local", label: t("backup.preview.local") },
              ] as const
            }
            value={choices.timeZone}
            onChange={(timeZone) => onChange({ ...choices, timeZone })}
            testIDPrefix="import-time-zone"
          />
          <AppText variant="caption" color="muted">
            {t("backup.preview.timeZoneHint")}
          </AppText>
        </Panel>
      )}
    </>
  );
}
