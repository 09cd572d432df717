import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import { getFontScale } from "@/theme/fontScale";
import { SPACE } from "@/theme/tokens";

import { AppText } from "../ui/app-text/AppText";
import { ProgressRing } from "./ProgressRing";

const MAX_SIZE = 420;

type MeditationDialProps = Omit<ComponentProps<typeof ProgressRing>, "size"> & {
  valueSec: number;
  label: string;
};

/** A time inside a progress ring that fills most of the window's width. */
export function MeditationDial({ valueSec, label, ...ringProps }: MeditationDialProps) {
  const { formatStopwatch } = useFormatters();
  const { width, height } = useWindowDimensions();
  const { isCompact } = useLayout();
  const size = Math.min(MAX_SIZE, width - 2 * SPACE.xxl, height * (isCompact ? 0.34 : 0.44));
  // The ring bounds the numerals, so the user's text scale is divided out.
  const fontSize = (size * (valueSec < 3600 ? 0.2 : 0.16)) / getFontScale();
  const caption = (
    <AppText color="muted" align="center" testID="meditation-label">
      {label}
    </AppText>
  );

  return (
    <View accessible role="timer" style={styles.dial}>
      <View>
        <View aria-hidden>
          <ProgressRing size={size} {...ringProps} />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <AppText variant="display" align="center" fontSize={fontSize} testID="meditation-time">
            {formatStopwatch(valueSec)}
          </AppText>
          {!isCompact && caption}
        </View>
      </View>
      {isCompact && caption}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center" },
  centre: { justifyContent: "center", paddingHorizontal: "12%" },
});
