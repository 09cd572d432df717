import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useIsRightToLeft } from "@/i18n/useIsRightToLeft";
import { useTheme } from "@/theme/useTheme";

import { buildWeekPaths, COLUMN_WIDTH } from "./buildWeekPaths";
import { type Mark, MAX_MARK_SIZE } from "./mark";

const BOTTOM_MARGIN = 6;
const WIDTH = 7 * COLUMN_WIDTH;
const HEIGHT = MAX_MARK_SIZE + BOTTOM_MARGIN;

/** The marks scale with the week, so a cell reserves their height as a share of its width. */
export const MARKS_PADDING = `${(100 * HEIGHT) / COLUMN_WIDTH}%` as const;

/** Overlays the bottom of a week's cells. One drawing is much cheaper than one for each day. */
export function WeekMarks({ marksByDay }: { marksByDay: Mark[][] }) {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const paths = buildWeekPaths(isRightToLeft ? [...marksByDay].reverse() : marksByDay);
  if (paths.length === 0) return null;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {paths.map(({ color, scale, commands }, index) => (
          <Path
            key={index}
            d={commands}
            fill={colors[color]}
            // iOS keeps a reused path's previous transform if the prop is omitted.
            transform={`scale(${scale})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    aspectRatio: WIDTH / HEIGHT,
    pointerEvents: "none",
  },
});
