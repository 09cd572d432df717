import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { RoundButton } from "@/components/ui/round-button/RoundButton";
import type { RoundCounter } from "@/store/roundCounter";

export function UndoButton({ counter }: { counter: RoundCounter }) {
  const { t } = useTranslation();
  const canUndo = useStore(counter.store, (state) => state.totalCount > 0);
  return (
    <RoundButton
      glyph="undo-2"
      variant="washed"
      label={t("common.undo")}
      disabled={!canUndo}
      onPress={counter.undoCount}
      testID="bow-undo"
    />
  );
}
