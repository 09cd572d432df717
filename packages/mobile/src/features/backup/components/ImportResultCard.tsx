import { useTranslation } from "react-i18next";

import { Panel } from "@/components/ui/panel/Panel";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { showSnack } from "@/store/snackStore";

import { useBackupController } from "../hooks/useBackup";
import type { Records } from "../lib/records";
import { CardHeader } from "./CardHeader";
import { RecordCounts } from "./RecordCounts";

export function ImportResultCard({ records }: { records: Records }) {
  const { t } = useTranslation();
  const controller = useBackupController();

  async function undoImport(): Promise<void> {
    if (await controller.undoImport()) showSnack({ text: t("backup.undone") });
  }

  return (
    <Panel testID="import-result">
      <CardHeader glyph="check" title={t("backup.added")} detail={t("backup.undoHint")} />
      <RecordCounts records={records} />
      <PillButton
        variant="outlined"
        glyph="undo-2"
        label={t("common.undo")}
        onPress={undoImport}
        testID="import-undo"
      />
    </Panel>
  );
}
