import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/useRuntime";
import { getIsoMonth } from "@/lib/isoMonth";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { showSnack } from "@/store/snackStore";

export function useSessionActions() {
  const { t } = useTranslation();
  const { practiceLog, recorder } = useRuntime();

  async function saveSession(session: PracticeSession, original: PracticeSession): Promise<void> {
    // Saving before deleting means that a failure in between cannot lose the session.
    await practiceLog.saveSessions([session]);
    if (getIsoMonth(session.localDate) !== getIsoMonth(original.localDate))
      await practiceLog.deleteSessions([original]);
  }

  function deleteSession(session: PracticeSession): void {
    const undoAction = {
      label: t("common.undo"),
      onPress: () => void recorder.commitSession(session),
    };
    practiceLog.deleteSessions([session]).then(
      () => showSnack({ text: t("log.deleted"), action: undoAction }),
      () => showSnack({ text: t("common.saveFailed") }),
    );
  }

  return { saveSession, deleteSession };
}
