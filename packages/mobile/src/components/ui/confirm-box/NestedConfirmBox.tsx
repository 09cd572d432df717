import { type ComponentProps, useRef } from "react";
import { Platform } from "react-native";

import { ConfirmBox } from "./ConfirmBox";

/**
 * A ConfirmBox inside a sheet that `onConfirm` closes. When nested modals close together, iOS
 * dismisses only the inner one and the outer one blocks all touches, so they close in sequence.
 */
export function NestedConfirmBox(props: Omit<ComponentProps<typeof ConfirmBox>, "onDismiss">) {
  const isConfirmedRef = useRef(false);

  function handleConfirm(): void {
    isConfirmedRef.current = true;
    props.onCancel();
  }

  function handleDismiss(): void {
    if (isConfirmedRef.current) props.onConfirm();
    isConfirmedRef.current = false;
  }

  if (Platform.OS !== "ios") return <ConfirmBox {...props} />;
  return <ConfirmBox {...props} onConfirm={handleConfirm} onDismiss={handleDismiss} />;
}
