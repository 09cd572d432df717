import { useTranslation } from "react-i18next";

import { InfoNote } from "@/components/ui/info-note/InfoNote";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { useSetting } from "@/hooks/useSetting";

import { useBackupController } from "../hooks/useBackup";
import type { ImportPreview } from "../lib/importPreview";
import { PreviewChoices } from "./PreviewChoices";
import { PreviewSummary } from "./PreviewSummary";
import { SkippedList } from "./SkippedList";

export function PreviewContent({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { previewFile, setShouldRestorePreferences } = useBackupController();
  const hasOnboarded = useSetting("hasOnboarded");
  const { file, format, warning, skippedEntries } = preview;
  return (
    <>
      {warning && (
        <InfoNote
          text={t(warning === "invalidEncoding" ? "backup.preview.garbled" : "backup.incomplete")}
        />
      )}
      <PreviewChoices
        choices={preview.choices}
        onChange={(choices) => previewFile(file, choices)}
      />
      {preview.preferences && hasOnboarded && (
        <RowGroup>
          <ToggleRow
            title={t("backup.preview.settings")}
            isOn={preview.shouldRestorePreferences}
            onChange={setShouldRestorePreferences}
            testID="import-settings"
          />
        </RowGroup>
      )}
      <PreviewSummary preview={preview} />
      {skippedEntries.length > 0 && (
        <SkippedList entries={skippedEntries} unit={format === "backup" ? "record" : "line"} />
      )}
    </>
  );
}
