import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { AppText } from "@/components/ui/app-text/AppText";
import { Meter } from "@/components/ui/meter/Meter";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

import { useBackupState } from "../hooks/useBackup";
import type { BackupErrorKind } from "../lib/backupError";

function getErrorKey(kind: BackupErrorKind) {
  if (kind === "storageUnreadable") return "common.storage.unreadable";
  if (kind === "incompleteExport") return "backup.incomplete";
  if (kind === "meditating") return "backup.reset.meditating";
  return `backup.errors.${kind}` as const;
}

/** The progress of the running operation, or the outcome of the last one. */
export function OperationStatus() {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useBackupState("progress");
  const error = useBackupState("error");
  const savedFileName = useBackupState("savedFileName");
  const errorText = error ? t(getErrorKey(error.kind)) : "";
  return (
    <>
      <Announcement text={savedFileName ? t("common.done") : errorText} />
      {progress !== null && (
        <View style={styles.box} testID="backup-progress">
          <AppText variant="captionBold">{t("backup.working")}</AppText>
          <Meter fraction={progress} label={t("common.loading")} />
        </View>
      )}
      {savedFileName !== null && (
        <View style={styles.box}>
          <AppText variant="captionBold">{t("common.done")}</AppText>
          <AppText>{savedFileName}</AppText>
        </View>
      )}
      {error && (
        <View style={[styles.box, styles.error]} testID="backup-error">
          {error.lineNumber !== null && (
            <AppText variant="captionBold" color="critical">
              {t("backup.skipped.line", { position: error.lineNumber })}
            </AppText>
          )}
          <AppText>{errorText}</AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.panel,
  },
  error: { backgroundColor: colors.criticalWash },
}));
