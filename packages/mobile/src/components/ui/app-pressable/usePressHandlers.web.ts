import { type MouseEvent, type TouchEvent, useId, useRef } from "react";

import { acceptTap } from "./acceptTap";

const MAX_TAP_DISTANCE = 10;
/** A longer touch may be selecting text. */
const MAX_TAP_DURATION_MS = 500;

type TouchPoint = { x: number; y: number; timeMs: number };

function getTouchPoint({ changedTouches, timeStamp }: TouchEvent): TouchPoint {
  const { clientX, clientY } = changedTouches[0]!;
  return { x: clientX, y: clientY, timeMs: timeStamp };
}

function isTap(start: TouchPoint | null, current: TouchPoint): boolean {
  if (!start) return false;
  const distance = Math.hypot(current.x - start.x, current.y - start.y);
  return distance <= MAX_TAP_DISTANCE && current.timeMs - start.timeMs <= MAX_TAP_DURATION_MS;
}

/** Only the browser's own tap blurs a field or clears a selection. */
function isTextActive(): boolean {
  return document.activeElement?.matches("input, textarea") || getSelection()?.type === "Range";
}

/**
 * Calls `onPress` as a tap ends, like a phone. The browser would first emulate mouse and focus
 * events, and only then click. Any other input is left to the browser.
 */
export function usePressHandlers(onPress: () => void, disabled: boolean) {
  const buttonId = useId();
  const startPointRef = useRef<TouchPoint>(null);

  return {
    disabled,
    onPress({ clientX: x, clientY: y, timeStamp, detail: clickCount }: MouseEvent) {
      if (acceptTap({ buttonId, x, y, timeMs: timeStamp }) || clickCount < 2) onPress();
    },
    onTouchStart(event: TouchEvent) {
      startPointRef.current = getTouchPoint(event);
    },
    onTouchMove(event: TouchEvent) {
      if (!isTap(startPointRef.current, getTouchPoint(event))) startPointRef.current = null;
    },
    onTouchEnd(event: TouchEvent) {
      const point = getTouchPoint(event);
      // A touch that stops a fling is not cancelable, and a nested pressable prevents the default.
      if (!event.cancelable || event.isDefaultPrevented()) return;
      if (disabled || isTextActive() || !isTap(startPointRef.current, point)) return;
      event.preventDefault();
      if (acceptTap({ buttonId, ...point })) onPress();
    },
  };
}
