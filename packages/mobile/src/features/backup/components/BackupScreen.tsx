import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { Page } from "@/components/ui/page/Page";
import { useBlockReload } from "@/hooks/useBlockReload";
import { useGoBack } from "@/hooks/useGoBack";
import { useSetting } from "@/hooks/useSetting";
import { showSnack } from "@/store/snackStore";

import { useBackupController, useBackupState, useIsBackupBusy } from "../hooks/useBackup";
import { getPreferencesToRestore, getTitleKey, type ImportPreview } from "../lib/importPreview";
import { BackupActions } from "./BackupActions";
import { ImportResultCard } from "./ImportResultCard";
import { PreviewContent } from "./PreviewContent";
import { PreviewFooter } from "./PreviewFooter";

type BackupScreenProps = {
  /** Called when a restore switches reminders on, since a new device has no permission yet. */
  onRemindersRestored: () => void;
};

export function BackupScreen({ onRemindersRestored }: BackupScreenProps) {
  const { t } = useTranslation();
  const controller = useBackupController();
  const preview = useBackupState("preview");
  const lastImport = useBackupState("lastImport");
  const hasOnboarded = useSetting("hasOnboarded");
  const goBack = useGoBack("/");
  useBlockReload(useIsBackupBusy() || preview !== null);
  useEffect(() => controller.clearPreviewAndStatus, [controller]);

  async function confirmImport(confirmedPreview: ImportPreview): Promise<void> {
    if (!(await controller.confirmImport())) return;
    const reminders = getPreferencesToRestore(confirmedPreview)?.reminderSettings;
    if (reminders?.eveningOn || reminders?.morningOn || reminders?.verseOn) onRemindersRestored();
    if (hasOnboarded) return;
    // Onboarding redirects to the temple after a backup, and continues after a CSV file.
    showSnack({ text: t("backup.added") });
    goBack();
  }

  const resultText = lastImport ? t("backup.added") : "";
  return (
    <>
      <Page
        // A new key scrolls to the top.
        key={preview ? "preview" : "actions"}
        title={t("common.screens.backup")}
        parentRoute="/more"
        footer={
          preview && <PreviewFooter preview={preview} onConfirm={() => confirmImport(preview)} />
        }
        testID="backup-screen"
      >
        {!preview && lastImport && <ImportResultCard records={lastImport.records} />}
        {preview ? <PreviewContent preview={preview} /> : <BackupActions />}
      </Page>
      <Announcement text={preview ? t(getTitleKey(preview)) : resultText} />
    </>
  );
}
