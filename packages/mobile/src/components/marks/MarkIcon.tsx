import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { type Mark, MARK_ROW_HEIGHT } from "./MarkRow";

export function MarkIcon({ mark, size = MARK_ROW_HEIGHT }: { mark: Mark; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Path d={mark.path} fill={colors[mark.color]} />
    </Svg>
  );
}
