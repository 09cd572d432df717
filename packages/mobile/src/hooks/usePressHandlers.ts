import { useId } from "react";
import type { GestureResponderEvent } from "react-native";

import { acceptTap } from "@/store/acceptTap";

/** Returns Pressable props that call `onPress`, except for a double tap that began on another button. */
export function usePressHandlers(onPress: () => void, disabled = false) {
  const buttonId = useId();

  return {
    disabled,
    onPress({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
      if (acceptTap({ buttonId, x: pageX, y: pageY, timeMs: timestamp })) onPress();
    },
  };
}
