import { type ComponentRef, useEffect, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { HideableViewProps } from "./hideableViewProps";

/** Lets the visible content paint first. */
const LAYOUT_DELAY_MS = 100;

/** The browser lays out hidden content only when it is measured. Returns a function that stops. */
function keepLayoutCurrent(element: HTMLElement): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleLayout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => element.firstElementChild?.getBoundingClientRect(), LAYOUT_DELAY_MS);
  }

  const observer = new MutationObserver(scheduleLayout);
  observer.observe(element, { childList: true, characterData: true, subtree: true });
  scheduleLayout();
  return () => {
    observer.disconnect();
    clearTimeout(timeout);
  };
}

export function HideableView({ isHidden, style, children }: HideableViewProps) {
  const viewRef = useRef<ComponentRef<typeof View> & HTMLElement>(null);

  useEffect(() => (isHidden ? keepLayoutCurrent(viewRef.current!) : undefined), [isHidden]);

  return (
    <View ref={viewRef} style={[style, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

// Unlike `visibility` and `inert`, `contentVisibility` disables focus without restyling each descendant.
const styles = StyleSheet.create({
  hidden: { contentVisibility: "hidden", opacity: 0, zIndex: -1 } as ViewStyle,
});
