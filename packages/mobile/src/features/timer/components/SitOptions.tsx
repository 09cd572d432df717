import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";

import { useMissingPermission } from "../hooks/useMissingPermission";
import { useTimerSetup } from "../hooks/useTimerSetup";
import { listBells } from "../lib/bells";
import { MAX_NOTIFIED_BELLS } from "../store/bells/bellNotifications";

export function SitOptions() {
  const { t } = useTranslation();
  const { config, canRingWhenLocked, keepScreenOn, keepOtherAudio, updateSetup } = useTimerSetup();
  const { missingPermission, requestPermission } = useMissingPermission();

  function getOtherAudioDetail(): string {
    if (keepOtherAudio && missingPermission) return t("timer.keepOtherAudioBlocked");
    const hint = t("timer.keepOtherAudioHint");
    const exceedsLimit = listBells({ ...config, endBell: false }).length > MAX_NOTIFIED_BELLS;
    return keepOtherAudio && exceedsLimit
      ? `${hint}\n${t("timer.keepOtherAudioLimit", { total: MAX_NOTIFIED_BELLS })}`
      : hint;
  }

  return (
    <RowGroup>
      <ToggleRow
        title={t("timer.keepScreenOn")}
        detail={canRingWhenLocked ? undefined : t("timer.browserHint")}
        isOn={keepScreenOn}
        onChange={(isOn) => updateSetup({ keepScreenOn: isOn })}
      />
      {canRingWhenLocked && (
        <ToggleRow
          title={t("timer.keepOtherAudio")}
          detail={getOtherAudioDetail()}
          isOn={keepOtherAudio}
          onChange={(isOn) => updateSetup({ keepOtherAudio: isOn })}
        />
      )}
      {canRingWhenLocked && missingPermission && (
        <ListRow
          title={t(
            missingPermission === "notifications"
              ? "timer.allowNotifications"
              : "timer.allowAlarms",
          )}
          detail={t("timer.permissionHint")}
          onPress={() => requestPermission(missingPermission)}
        />
      )}
    </RowGroup>
  );
}
