import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { Snack } from "@/components/ui/snack/Snack";
import { hideSnack, useSnackStore } from "@/store/snackStore";
import { SPACE } from "@/theme/tokens";

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 88;
const HEADER_CLEARANCE = 64;

export function SnackHost() {
  const message = useSnackStore((state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(
      hideSnack,
      message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);

  function runAction(): void {
    hideSnack();
    message?.action?.onPress();
  }

  // An action must be within the thumb's reach. A plain message must not cover the controls there.
  const position = message?.action
    ? { bottom: insets.bottom + TAB_BAR_CLEARANCE }
    : { top: insets.top + HEADER_CLEARANCE };

  return (
    <View style={[styles.host, position]}>
      <Announcement text={message?.text ?? ""} />
      {message && (
        <Snack
          text={message.text}
          action={message.action && { label: message.action.label, onPress: runAction }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    start: SPACE.lg,
    end: SPACE.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
