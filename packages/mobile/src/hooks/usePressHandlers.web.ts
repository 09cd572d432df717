import { type Touch, type TouchEvent, useRef } from "react";

const MAX_TAP_DISTANCE = 10;

/**
 * Returns Pressable props that call `onPress` as a tap ends. The browser would first emulate mouse
 * and focus events, and only then click. Any other touch is left to the browser.
 */
export function useTouchPress(onPress: () => void, isDisabled = false) {
  const startTouchRef = useRef<Touch>(undefined);

  return {
    onTouchStart(event: TouchEvent) {
      startTouchRef.current = event.changedTouches[0];
    },
    onTouchEnd(event: TouchEvent) {
      const start = startTouchRef.current;
      // A touch that scrolls the page or stops a fling is not cancelable.
      if (isDisabled || !start || !event.cancelable) return;
      const end = event.changedTouches[0]!;
      const distance = Math.hypot(end.clientX - start.clientX, end.clientY - start.clientY);
      if (distance > MAX_TAP_DISTANCE) return;
      event.preventDefault();
      onPress();
    },
  };
}
