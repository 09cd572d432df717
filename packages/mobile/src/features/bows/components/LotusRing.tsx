import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

const PETAL_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const PETAL_PATH = "M-30-112C-42-150-14-160 0-177C14-160 42-150 30-112Z";
const PETAL_VEIN_PATH = "M-18-120C-24-144-8-151 0-162C8-151 24-144 18-120";
const TRACK_RADIUS = 114;
const TRACK_LENGTH = 2 * Math.PI * TRACK_RADIUS;

function LotusPetals() {
  const { colors } = useTheme();
  return (
    <G strokeLinejoin="round">
      {PETAL_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={PETAL_PATH}
          transform={`rotate(${angle + 15})`}
          fill={colors.highlightWash}
          stroke={colors.highlight}
          strokeOpacity={0.55}
        />
      ))}
      {PETAL_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle})`} stroke={colors.brand}>
          <Path d={PETAL_PATH} fill={colors.brandWash} strokeOpacity={0.45} />
          <Path d={PETAL_VEIN_PATH} fill="none" strokeOpacity={0.18} />
        </G>
      ))}
    </G>
  );
}

/** A lotus seen from above, around an arc that shows `fraction` of the round. */
export function LotusRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-180 -180 360 360">
      <LotusPetals />
      <Circle r={TRACK_RADIUS + 12} fill={colors.panel} stroke={colors.brand} strokeOpacity={0.3} />
      <G fill="none" strokeWidth={8} transform="rotate(-90)">
        <Circle r={TRACK_RADIUS} stroke={colors.rule} />
        {fraction > 0 && (
          <Circle
            r={TRACK_RADIUS}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={[fraction * TRACK_LENGTH, TRACK_LENGTH]}
          />
        )}
      </G>
    </Svg>
  );
}
