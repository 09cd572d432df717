import { useId } from "react";
import type { GestureResponderEvent } from "react-native";

import { acceptTap } from "./acceptTap";

export function usePressHandlers(onPress: () => void, disabled: boolean) {
  const buttonId = useId();

  return {
    disabled,
    onPress({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
      if (acceptTap({ buttonId, x: pageX, y: pageY, timeMs: timestamp })) onPress();
    },
  };
}
