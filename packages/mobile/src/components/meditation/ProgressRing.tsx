import Svg, { Circle, Path } from "react-native-svg";

import type { ColorRole } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

const RADIUS = 92;
const STROKE_WIDTH = 5;
const TICK_COUNT = 60;

/** Returns the point at `fraction` of a clockwise turn from the top. */
function getPoint(fraction: number, radius = RADIUS) {
  const angle = 2 * Math.PI * fraction;
  return { cx: radius * Math.sin(angle), cy: -radius * Math.cos(angle) };
}

function formatPoint(fraction: number, radius = RADIUS): string {
  const { cx, cy } = getPoint(fraction, radius);
  return `${cx.toFixed(2)} ${cy.toFixed(2)}`;
}

/** Uses two arcs, since one cannot draw a full circle. */
function buildArcPath(fraction: number): string {
  const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
  return `M${formatPoint(0)} ${arc} ${formatPoint(fraction / 2)} ${arc} ${formatPoint(fraction)}`;
}

const TICKS_PATH = Array.from(
  { length: TICK_COUNT },
  (_, index) =>
    `M${formatPoint(index / TICK_COUNT, index % 5 === 0 ? 74 : 76.5)} L${formatPoint(index / TICK_COUNT, 78)}`,
).join(" ");

type ProgressRingProps = {
  size: number;
  color: ColorRole;
  fraction: number;
  markerFractions?: readonly number[];
};

export function ProgressRing({ size, color, fraction, markerFractions = [] }: ProgressRingProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={84} fill={colors.panel} />
      <Path
        d={TICKS_PATH}
        stroke={colors.outline}
        strokeOpacity={0.5}
        strokeWidth={0.8}
        strokeLinecap="round"
      />
      <Circle r={RADIUS} fill="none" stroke={colors.rule} strokeWidth={STROKE_WIDTH} />
      <Path
        d={buildArcPath(fraction)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      />
      {markerFractions.map((markerFraction) => (
        <Circle
          key={markerFraction}
          {...getPoint(markerFraction)}
          r={3.4}
          fill={colors.highlight}
          stroke={colors.page}
          strokeWidth={1.4}
        />
      ))}
      {fraction < 1 && (
        <Circle
          {...getPoint(fraction)}
          r={5.5}
          fill={colors[color]}
          stroke={colors.page}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
