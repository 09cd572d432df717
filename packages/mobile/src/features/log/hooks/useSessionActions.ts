import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/useRuntime";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { showSnack } from "@/store/snackStore";

export function useSessionActions() {
  const { t } = useTranslation();
  const { practiceLog, recorder } = useRuntime();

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

  return { replaceSession: recorder.replaceSession, deleteSession };
}
