import { useId } from "react";
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { buildMoonPath } from "../lib/buildMoonPath";

const WIDTH = 640;
const HEIGHT = 128;

// The picture is the same in both themes, so that the lit part of the moon is always the brighter.
const COLORS = { sky: "#14302a", moon: "#f6dfa4", farRidge: "#27503f", nearRidge: "#0d211c" };

const STARS = [
  [46, 30],
  [104, 54],
  [160, 22],
  [196, 56],
  [244, 28],
  [398, 20],
  [432, 52],
  [478, 28],
  [540, 48],
  [596, 24],
] as const;
const FAR_RIDGE_PATH =
  "M0 96Q36 70 70 88T140 84Q176 58 204 82T276 102Q330 114 384 100T448 76Q468 66 496 88T570 86Q606 68 640 94V128H0Z";
const NEAR_RIDGE_PATH =
  "M0 112Q60 94 118 108T226 108Q270 104 316 118T424 108Q476 94 524 110T640 106V128H0Z";

/** The moon's phase above mountain ridges. A narrow card crops the sides. */
export function NightSky({ moonPhase }: { moonPhase: number }) {
  const glowId = useId();
  const litFraction = (1 - Math.cos(2 * Math.PI * moonPhase)) / 2;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.2} stopColor={COLORS.moon} stopOpacity={0.28} />
          <Stop offset={1} stopColor={COLORS.moon} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={COLORS.sky} />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1} fill={COLORS.moon} opacity={0.7} />
      ))}
      <G transform={`translate(${WIDTH / 2} 56) scale(30)`}>
        <Circle r={2.6} fill={`url(#${glowId})`} opacity={litFraction} />
        <Circle r={1} fill={COLORS.farRidge} />
        <Path d={buildMoonPath(moonPhase)} fill={COLORS.moon} />
        <G fill={COLORS.sky} opacity={0.09}>
          <Circle cx={-0.34} cy={-0.3} r={0.26} />
          <Circle cx={0.36} cy={0.06} r={0.18} />
          <Circle cx={-0.12} cy={0.48} r={0.13} />
        </G>
      </G>
      <Path d={FAR_RIDGE_PATH} fill={COLORS.farRidge} />
      <Path d={NEAR_RIDGE_PATH} fill={COLORS.nearRidge} />
    </Svg>
  );
}
