import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useSetting } from "@/hooks/useSetting";

import { useBackupController } from "../hooks/useBackup";
import { OperationStatus } from "./OperationStatus";

export function BackupActions() {
  const { t } = useTranslation();
  const { exportFile, pickFile } = useBackupController();
  const hasOnboarded = useSetting("hasOnboarded");

  if (!hasOnboarded) {
    return (
      <>
        <MessageCard
          glyph="upload"
          title={t("onboarding.restore")}
          message={t("backup.pickDetail")}
        >
          <PillButton
            size="large"
            label={t("backup.pick")}
            onPress={pickFile}
            style={styles.button}
            testID="import-pick"
          />
        </MessageCard>
        <OperationStatus />
      </>
    );
  }

  return (
    <>
      <MessageCard glyph="download" title={t("backup.title")} message={t("backup.message")}>
        <PillButton
          size="large"
          label={t("backup.save")}
          onPress={() => exportFile("backup")}
          style={styles.button}
          testID="backup-save"
        />
      </MessageCard>
      <OperationStatus />
      <RowGroup>
        <ListRow
          glyph="upload"
          title={t("backup.pick")}
          detail={t("backup.pickDetail")}
          onPress={pickFile}
          testID="import-pick"
        />
        <ListRow
          glyph="share-2"
          title={t("backup.exportCsv")}
          detail={t("backup.exportCsvDetail")}
          onPress={() => exportFile("csv")}
          testID="backup-export-csv"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "stretch" } });
