import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmBox } from "@/components/ui/confirm-box/ConfirmBox";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { showSnack } from "@/store/snackStore";

import { useBackupController } from "../hooks/useBackup";
import { OperationStatus } from "./OperationStatus";

export function ResetDataGroup() {
  const { t } = useTranslation();
  const controller = useBackupController();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    controller.clearPreviewAndStatus();
  }

  async function resetRecords(): Promise<void> {
    if (!(await controller.resetRecords())) return;
    closeDialog();
    showSnack({ text: t("backup.reset.done") });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Glyph name="trash-2" color="critical" />}
          title={t("backup.reset.title")}
          onPress={() => setIsConfirming(true)}
          testID="reset-data"
        />
      </RowGroup>
      <ConfirmBox
        isOpen={isConfirming}
        title={t("backup.reset.title")}
        message={t("backup.reset.message")}
        confirmLabel={t("common.delete")}
        onConfirm={resetRecords}
        onCancel={closeDialog}
      >
        <PillButton
          variant="washed"
          glyph="download"
          label={t("backup.save")}
          onPress={() => controller.exportFile("backup")}
          testID="reset-backup"
        />
        <OperationStatus />
      </ConfirmBox>
    </>
  );
}
