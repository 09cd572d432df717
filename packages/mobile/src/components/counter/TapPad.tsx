import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

import { AppText } from "../ui/app-text/AppText";
import { useTapHandlers } from "./useTapHandlers";

const MAX_CONTENT_WIDTH = 600;

type TapPadProps = {
  label: string;
  hint?: string;
  onTap: () => void;
  /** The content's width divided by its height. */
  aspectRatio: number;
  renderContent: (width: number) => ReactNode;
  testID: string;
};

/** Fills the available space with one touch target, and fits its content in the centre. */
export function TapPad({ label, hint, onTap, aspectRatio, renderContent, testID }: TapPadProps) {
  const tapHandlers = useTapHandlers(onTap);
  const { isCompact } = useLayout();
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const width = Math.min(
    layout.width - 2 * SPACE.md,
    layout.height * aspectRatio,
    MAX_CONTENT_WIDTH,
  );
  return (
    <View style={styles.pad}>
      <View style={styles.frame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        {width > 0 && (
          <View style={[styles.content, { width, height: width / aspectRatio }]}>
            {renderContent(width)}
          </View>
        )}
      </View>
      {hint !== undefined && !isCompact && (
        <AppText variant="caption" color="muted" align="center" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {/* The target is a sibling of the content, since screen readers skip a button's children. */}
      <View
        accessible
        focusable
        role="button"
        aria-label={label}
        style={styles.target}
        testID={testID}
        {...tapHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
  hint: { padding: SPACE.lg, paddingTop: SPACE.xs },
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
  content: { position: "absolute" },
  target: {
    position: "absolute",
    inset: 0,
    // Without touchAction, a browser takes two thumbs for a pinch.
    ...Platform.select({ web: { touchAction: "none", userSelect: "none", outlineOffset: -2 } }),
  },
});
