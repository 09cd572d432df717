import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";

import { DirectionRoot } from "../direction-root/DirectionRoot";

type OverlayProps = {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  onDismiss?: () => void;
  children: ReactNode;
};

export function Overlay({ isOpen, label, onClose, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <DirectionRoot>
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.backdrop]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        {/* Takes a browser's initial focus, which would otherwise outline the first button. */}
        <View tabIndex={-1} style={styles.focusTarget} />
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.content}
          onAccessibilityEscape={onClose}
        >
          {children}
        </KeyboardAvoidingView>
      </DirectionRoot>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: "box-none" },
  focusTarget: { outlineStyle: "solid", outlineWidth: 0 },
}));
