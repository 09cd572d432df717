import { type MouseEvent, type Touch, type TouchEvent, useId, useRef } from "react";

import { acceptTap } from "@/store/acceptTap";

const MAX_TAP_DISTANCE = 10;

/**
 * Calls `onPress` as a tap ends, like a phone. The browser would first emulate mouse and focus
 * events, and only then click. Any other input is left to the browser.
 */
export function usePressHandlers(onPress: () => void, disabled = false) {
  const buttonId = useId();
  const startTouchRef = useRef<Touch>(undefined);

  return {
    disabled,
    onPress({ clientX: x, clientY: y, timeStamp, detail: clickCount }: MouseEvent) {
      if (acceptTap({ buttonId, x, y, timeMs: timeStamp }) || clickCount < 2) onPress();
    },
    onTouchStart(event: TouchEvent) {
      startTouchRef.current = event.targetTouches[0];
    },
    onTouchEnd(event: TouchEvent) {
      const start = startTouchRef.current;
      // A touch that scrolls the page or stops a fling is not cancelable.
      if (disabled || !start || !event.cancelable) return;
      const { clientX: x, clientY: y } = event.changedTouches[0]!;
      if (Math.hypot(x - start.clientX, y - start.clientY) > MAX_TAP_DISTANCE) return;
      event.preventDefault();
      if (acceptTap({ buttonId, x, y, timeMs: event.timeStamp })) onPress();
    },
  };
}
