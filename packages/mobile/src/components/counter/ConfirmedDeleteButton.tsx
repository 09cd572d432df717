import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NestedConfirmBox } from "../ui/confirm-box/NestedConfirmBox";
import { PillButton } from "../ui/pill-button/PillButton";

type ConfirmedDeleteButtonProps = { title: string; onDelete: () => void; testID: string };

/** Deletes a phrase or an accumulation, after saying that its sessions are kept. */
export function ConfirmedDeleteButton({ title, onDelete, testID }: ConfirmedDeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PillButton
        variant="destructive"
        label={t("common.delete")}
        onPress={() => setIsConfirming(true)}
        testID={testID}
      />
      <NestedConfirmBox
        isOpen={isConfirming}
        title={title}
        message={t("common.counter.sessionsKept")}
        confirmLabel={t("common.delete")}
        onConfirm={onDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
