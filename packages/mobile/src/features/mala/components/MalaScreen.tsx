import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CounterPage } from "@/components/counter/CounterPage";
import { RoundControls } from "@/components/counter/RoundControls";
import { TapPad } from "@/components/counter/TapPad";
import { PhraseRow } from "@/components/phrase-options/PhraseRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";

import { useMalaCounter } from "../hooks/useMalaCounter";
import { RING_HEIGHT, RING_WIDTH } from "../lib/ringGeometry";
import { MalaDial } from "./MalaDial";
import { MalaGoalPicker } from "./MalaGoalPicker";
import { PhraseSheet } from "./PhraseSheet";

export function MalaScreen() {
  const { t } = useTranslation();
  const { counter, goal, roundLength, phrase, countBead, resetCount } = useMalaCounter();
  const isSoundOn = useSetting("malaSoundOn");
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <CounterPage
      title={t("common.practiceTypes.mala")}
      actions={
        <RoundButton
          glyph={isSoundOn ? "volume-2" : "volume-x"}
          label={t(isSoundOn ? "mala.mute" : "mala.unmute")}
          onPress={() => updateSettings({ malaSoundOn: !isSoundOn })}
          testID="mala-sound"
        />
      }
      pad={
        <TapPad
          label={t("mala.countBead")}
          onTap={countBead}
          aspectRatio={RING_WIDTH / RING_HEIGHT}
          renderContent={(width) => <MalaDial counter={counter} goal={goal} width={width} />}
          testID="mala-pad"
        />
      }
      testID="mala-screen"
    >
      <RowGroup>
        <PhraseRow
          phrase={phrase ?? { text: t("mala.noPhrase") }}
          onPress={() => setIsSheetOpen(true)}
          testID="mala-phrase"
        />
      </RowGroup>
      <RoundControls
        counter={counter}
        roundLength={roundLength}
        onReset={resetCount}
        testIDPrefix="mala"
      />
      <MalaGoalPicker />
      {isSheetOpen && <PhraseSheet phrase={phrase} onClose={() => setIsSheetOpen(false)} />}
    </CounterPage>
  );
}
