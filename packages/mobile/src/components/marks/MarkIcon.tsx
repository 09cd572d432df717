import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { type Mark, MAX_MARK_SIZE } from "./mark";

export function MarkIcon({ mark, size = MAX_MARK_SIZE }: { mark: Mark; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Path d={mark.path} fill={colors[mark.color]} />
    </Svg>
  );
}
