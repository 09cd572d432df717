import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CounterPage } from "@/components/counter/CounterPage";
import { TapPad } from "@/components/counter/TapPad";
import { useStrikeAnimation } from "@/components/counter/useStrikeAnimation";
import { KeepAwake } from "@/components/keep-awake/KeepAwake";
import { AlertText } from "@/components/ui/announcement/AlertText";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { Panel } from "@/components/ui/panel/Panel";
import { RangeInput } from "@/components/ui/range-input/RangeInput";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { MOKTAK_BPM_RANGE } from "@/store/settings";
import { SPACE } from "@/theme/tokens";

import { useMoktak } from "../hooks/useMoktak";
import { MoktakDrawing } from "./MoktakDrawing";
import { RunFigures } from "./RunFigures";

const STRIKE_DURATION_MS = 450;

export function MoktakScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const bpm = useSetting("moktakBpm");
  const updateSettings = useUpdateSettings();
  const { progress, playAnimation } = useStrikeAnimation(STRIKE_DURATION_MS);
  const { counter, autoStatus, playStrike, startAuto, stopAuto } = useMoktak(playAnimation);
  const isAutoOn = autoStatus === "playing";

  return (
    <CounterPage
      title={t("common.practiceTypes.moktak")}
      pad={
        <TapPad
          label={t("moktak.strike")}
          hint={t("moktak.hint")}
          onTap={playStrike}
          aspectRatio={1}
          renderContent={() => <MoktakDrawing progress={progress} />}
          testID="moktak-pad"
        />
      }
      testID="moktak-screen"
    >
      <RunFigures counter={counter} />
      <Panel style={styles.panel}>
        <ToggleRow
          title={t("common.counter.auto")}
          isOn={isAutoOn}
          onChange={(isOn) => (isOn ? startAuto(bpm) : stopAuto())}
          testID="moktak-auto"
        />
        {autoStatus === "failed" && (
          <AlertText variant="caption" color="critical">
            {t("moktak.autoFailed")}
          </AlertText>
        )}
        <RangeInput
          label={t("moktak.tempo")}
          value={bpm}
          valueText={formatNumber(bpm)}
          {...MOKTAK_BPM_RANGE}
          step={1}
          onChange={(moktakBpm) => updateSettings({ moktakBpm })}
          onCommit={isAutoOn ? startAuto : undefined}
          testID="moktak-bpm"
        />
      </Panel>
      {isAutoOn && <KeepAwake />}
    </CounterPage>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingVertical: SPACE.sm } });
