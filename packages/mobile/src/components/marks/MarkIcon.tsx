import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { type Mark, MARK_GRID_SIZE } from "./MarkRow";

export function MarkIcon({ mark, size = MARK_GRID_SIZE }: { mark: Mark; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_GRID_SIZE} ${MARK_GRID_SIZE}`}>
      <Path d={mark.path} fill={colors[mark.color]} />
    </Svg>
  );
}
