import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";

import { useBackupController, useBackupState } from "../hooks/useBackup";
import { hasChanges, type ImportPreview } from "../lib/importPreview";
import { OperationStatus } from "./OperationStatus";

type PreviewFooterProps = { preview: ImportPreview; onConfirm: () => void };

export function PreviewFooter({ preview, onConfirm }: PreviewFooterProps) {
  const { t } = useTranslation();
  const { clearPreviewAndError } = useBackupController();
  const isBusy = useBackupState("progress") !== null;
  return (
    <>
      <OperationStatus />
      <ButtonRow>
        <PillButton
          variant="outlined"
          label={t("common.cancel")}
          disabled={isBusy}
          onPress={clearPreviewAndError}
          testID="import-cancel"
        />
        <PillButton
          label={t("backup.preview.confirm")}
          disabled={isBusy || !hasChanges(preview)}
          onPress={onConfirm}
          testID="import-confirm"
        />
      </ButtonRow>
    </>
  );
}
