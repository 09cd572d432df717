import { type ComponentRef, useEffect, useRef, useState } from "react";
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from "react-native";

import { useOnBackground } from "@/hooks/useOnBackground";
import { useRuntime } from "@/hooks/useRuntime";
import type { Passage, TextItem } from "@/lib/texts/textItem";
import { READING_POSITIONS_DOCUMENT } from "@/store/readingPositions";

import { createScrollTracker } from "../lib/createScrollTracker";
import { getInitialAnchor } from "../lib/getInitialAnchor";
import { createPositionWriter } from "../store/createPositionWriter";

/**
 * Scrolls to `target` or the saved position, holds it through each new layout, and saves it as the
 * user scrolls. The saved positions must be loaded before the first render.
 */
export function useReadingPosition(text: TextItem, target: Passage | undefined, terms: string[]) {
  const runtime = useRuntime();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const restoreFrameRef = useRef(0);
  const [{ queuePosition, flushPosition }] = useState(() =>
    createPositionWriter(runtime, target?.number),
  );
  const [initialAnchor] = useState(() => {
    const positions = runtime.getDocument(READING_POSITIONS_DOCUMENT).getValue();
    const saved = positions.find(({ textItemId }) => textItemId === text.id);
    return getInitialAnchor({ target, terms, saved });
  });
  const [tracker] = useState(() =>
    createScrollTracker(
      text.body.map(({ number }) => number),
      initialAnchor,
    ),
  );

  useOnBackground(flushPosition);
  useEffect(() => {
    queuePosition({ textItemId: text.id, ...initialAnchor, isAtEnd: false });
    return flushPosition;
  }, [text.id, initialAnchor, queuePosition, flushPosition]);

  function handleBlockLayout(blockNumber: number, { nativeEvent }: LayoutChangeEvent): void {
    tracker.setHeight(blockNumber, nativeEvent.layout.height);
    // By the next frame the scroll view has its new content size, and all blocks share one scroll.
    cancelAnimationFrame(restoreFrameRef.current);
    restoreFrameRef.current = requestAnimationFrame(() => {
      const y = tracker.restoreOffset();
      if (y === null) return;
      const position = tracker.trackEarlyScroll();
      if (position) queuePosition({ textItemId: text.id, ...position });
      // Scrolling to 0 could only undo a scroll by the user.
      if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const position = tracker.trackScroll({
      offset: nativeEvent.contentOffset.y,
      contentHeight: nativeEvent.contentSize.height,
      viewportHeight: nativeEvent.layoutMeasurement.height,
    });
    if (position) queuePosition({ textItemId: text.id, ...position });
  }

  return { scrollViewRef, initialAnchor, handleBlockLayout, handleScroll };
}
