import type { ObservanceKind } from "@pinegate/calendar";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { KIND_STYLES } from "../data/kindStyles";

export function ObservanceMark({ kind, size = 12 }: { kind: ObservanceKind; size?: number }) {
  const { colors } = useTheme();
  const { markPath, color } = KIND_STYLES[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 12 12">
      <Path d={markPath} fill={colors[color]} />
    </Svg>
  );
}
