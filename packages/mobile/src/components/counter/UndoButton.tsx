import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { RoundCounter } from "@/store/roundCounter";

import { RoundButton } from "../ui/round-button/RoundButton";

export function UndoButton({ counter, testID }: { counter: RoundCounter; testID: string }) {
  const { t } = useTranslation();
  const canUndo = useStore(counter.store, (state) => state.totalCount > 0);
  return (
    <RoundButton
      glyph="undo-2"
      variant="washed"
      label={t("common.undo")}
      disabled={!canUndo}
      onPress={counter.undoCount}
      testID={testID}
    />
  );
}
