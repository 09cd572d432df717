import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { Overlay } from "../overlay/Overlay";
import { ButtonRow } from "../pill-button/ButtonRow";
import { PillButton } from "../pill-button/PillButton";

type ConfirmBoxProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called after the closing animation, except on Android. */
  onDismiss?: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmBox({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  onDismiss,
  children,
}: ConfirmBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <Overlay isOpen={isOpen} label={title} onClose={onCancel} onDismiss={onDismiss}>
      <View style={styles.box}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} variant={isCompact ? "label" : "heading"}>
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
          {children}
          <ButtonRow>
            <PillButton
              variant="outlined"
              label={t("common.cancel")}
              onPress={onCancel}
              testID="confirm-cancel"
            />
            <PillButton
              variant="destructive"
              label={confirmLabel}
              onPress={onConfirm}
              testID="confirm-accept"
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  box: {
    margin: "auto",
    width: 340,
    maxWidth: "90%",
    maxHeight: "80%",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  content: { gap: SPACE.lg, padding: SPACE.xxl },
}));
