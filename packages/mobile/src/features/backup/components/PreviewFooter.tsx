import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/pill-button/PillButton";

import { useIsBackupBusy } from "../hooks/useBackup";
import { hasChanges, type ImportPreview } from "../lib/importPreview";
import { OperationStatus } from "./OperationStatus";

type PreviewFooterProps = { preview: ImportPreview; onConfirm: () => void };

export function PreviewFooter({ preview, onConfirm }: PreviewFooterProps) {
  const { t } = useTranslation();
  const isBusy = useIsBackupBusy();
  return (
    <>
      <OperationStatus />
      <PillButton
        size="large"
        label={t("backup.preview.confirm")}
        disabled={isBusy || !hasChanges(preview)}
        onPress={onConfirm}
        testID="import-confirm"
      />
    </>
  );
}
