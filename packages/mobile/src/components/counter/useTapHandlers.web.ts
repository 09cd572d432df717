import {
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type TouchEvent,
  useRef,
} from "react";

const PRIMARY_BUTTON = 0;
const POINTER_CLICK_WINDOW_MS = 100;

/** Returns View props that call `onTap` once for each pointer-down or keyboard activation. */
export function useTapHandlers(onTap: () => void) {
  const pointerUpAtMsRef = useRef(-Infinity);

  return {
    onPointerDown(event: PointerEvent) {
      if (event.button === PRIMARY_BUTTON) onTap();
    },
    onPointerUp(event: PointerEvent) {
      pointerUpAtMsRef.current = event.timeStamp;
    },
    // Emulated mouse events would delay the next tap.
    onTouchEnd(event: TouchEvent) {
      if (event.cancelable) event.preventDefault();
    },
    onKeyDown(event: KeyboardEvent) {
      pointerUpAtMsRef.current = -Infinity;
      if (event.key === "Enter" && event.repeat) event.preventDefault();
    },
    // A click that follows a pointer is counted already. Any other is a key or a screen reader.
    onClick(event: MouseEvent) {
      if (event.timeStamp - pointerUpAtMsRef.current > POINTER_CLICK_WINDOW_MS) onTap();
      pointerUpAtMsRef.current = -Infinity;
    },
  };
}
