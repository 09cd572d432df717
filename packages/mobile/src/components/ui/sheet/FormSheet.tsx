import { usePreventRemove } from "expo-router";
import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { useBlockReload } from "@/hooks/useBlockReload";

import { NestedConfirmBox } from "../confirm-box/NestedConfirmBox";
import { Sheet } from "./Sheet";

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedChanges: boolean };

/** A sheet that asks before closing would discard typed text. */
export function FormSheet({ hasUnsavedChanges, onClose, children, ...sheetProps }: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  useBlockReload(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, () => setIsConfirming(true));

  function discardChanges(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      <NestedConfirmBox
        isOpen={isConfirming}
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.action")}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
