import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { DARK_PALETTE } from "@/theme/palettes";

const LANDSCAPE_HEIGHT = 104;

const FAR_RIDGE =
  "M0 52C70 42 130 60 200 56S300 44 360 52C420 60 450 64 490 54S555 48 590 56S625 50 640 46V104H0Z";
const NEAR_RIDGE = "M0 94C90 88 170 92 260 95S430 98 490 86S590 68 640 74V104H0Z";
// One pine, 40 high, with the foot of its trunk at the origin.
const PINE = "M0-40L6-28H3L10-17H6L14-5H1.5V4H-1.5V-5H-14L-6-17H-10L-3-28H-6Z";
const PINE_TRANSFORMS = [
  "translate(582 73) scale(0.75)",
  "translate(606 72) scale(1.1)",
  "translate(627 73) scale(0.6)",
];
const MOON = { cx: 548, cy: 31 };

/** A moon over pine hills, along the bottom of its parent. A narrow parent crops the empty side. */
export function VerseLandscape() {
  return (
    <View aria-hidden style={styles.landscape}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 640 ${LANDSCAPE_HEIGHT}`}
        preserveAspectRatio="xMaxYMax slice"
      >
        <Circle {...MOON} r={22} fill={DARK_PALETTE.highlight} opacity={0.1} />
        <Circle {...MOON} r={13} fill={DARK_PALETTE.highlight} />
        <Path d={FAR_RIDGE} fill="#28493b" />
        <G fill="#132720">
          <Path d={NEAR_RIDGE} />
          {PINE_TRANSFORMS.map((transform) => (
            <Path key={transform} d={PINE} transform={transform} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { position: "absolute", start: 0, end: 0, bottom: 0, height: LANDSCAPE_HEIGHT },
});
