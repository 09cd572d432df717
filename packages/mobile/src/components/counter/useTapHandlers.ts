import { type GestureResponderEvent, useWindowDimensions } from "react-native";

// The system's back gesture starts with a touch-down this close to the side of the screen.
const EDGE_GESTURE_WIDTH = 24;

/** Returns View props that call `onTap` once for each finger, as it touches down. */
export function useTapHandlers(onTap: () => void) {
  const { width } = useWindowDimensions();

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    for (const { pageX, target } of nativeEvent.changedTouches) {
      const isAtEdge = Math.min(pageX, width - pageX) < EDGE_GESTURE_WIDTH;
      // On iOS, changedTouches includes simultaneous touches on other views.
      if (target === nativeEvent.target && !isAtEdge) onTap();
    }
  }

  // Android reports TalkBack and keyboard activation as a click without a pointerType.
  function handleClick({ nativeEvent }: { nativeEvent: object }): void {
    if (!("pointerType" in nativeEvent)) onTap();
  }

  return { onTouchStart: handleTouchStart, onClick: handleClick, onAccessibilityTap: onTap };
}
