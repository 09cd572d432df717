import { useTranslation } from "react-i18next";

import { CounterPage } from "@/components/counter/CounterPage";
import { Ripple } from "@/components/counter/Ripple";
import { RoundControls } from "@/components/counter/RoundControls";
import { TapPad } from "@/components/counter/TapPad";
import { useStrikeAnimation } from "@/components/counter/useStrikeAnimation";
import { KeepAwake } from "@/components/keep-awake/KeepAwake";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useRuntime } from "@/hooks/useRuntime";

import { useBowCounter } from "../hooks/useBowCounter";
import { BowDial } from "./BowDial";
import { BowOptions } from "./BowOptions";

const LEAD_IN_SEC = 5;
const RIPPLE_DURATION_MS = 1600;

const AUTO_BUTTONS = {
  off: { glyph: "play", labelKey: "common.counter.auto" },
  running: { glyph: "pause", labelKey: "common.pause" },
  paused: { glyph: "play", labelKey: "common.resume" },
} as const;

export function BowsScreen() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { progress, playAnimation } = useStrikeAnimation(RIPPLE_DURATION_MS);
  const { goal, counter, auto, countBow, toggleAuto, resetBows } = useBowCounter({
    soundUsage: "instrument",
    leadInSec: LEAD_IN_SEC,
    getPaceSec: () => settings.getValue().bowPaceSec,
    onBow: playAnimation,
  });
  const { glyph, labelKey } = AUTO_BUTTONS[auto.status];

  return (
    <CounterPage
      title={t("common.practiceTypes.bow")}
      pad={
        <TapPad
          label={t("bows.countBow")}
          hint={t(auto.status === "running" ? "bows.autoHint" : "bows.hint")}
          onTap={countBow}
          aspectRatio={1}
          renderContent={(width) => (
            <>
              <Ripple progress={progress} />
              <BowDial counter={counter} goal={goal} leadInSec={auto.leadInSec} width={width} />
            </>
          )}
          testID="bows-pad"
        />
      }
      testID="bows-screen"
    >
      <RoundControls counter={counter} roundLength={goal} onReset={resetBows} testIDPrefix="bows" />
      <ButtonRow>
        <BowOptions />
        <PillButton
          size="large"
          glyph={glyph}
          label={t(labelKey)}
          onPress={toggleAuto}
          testID="bows-auto"
        />
      </ButtonRow>
      {auto.status === "running" && <KeepAwake />}
    </CounterPage>
  );
}
