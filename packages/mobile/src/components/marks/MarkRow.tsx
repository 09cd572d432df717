import Svg, { Path } from "react-native-svg";

import type { ColorRole } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

/** `path` fills a square whose side is `size`. Its commands are relative, so it moves without a transform. */
export type Mark = { path: string; color: ColorRole; size: number };

export const MARK_ROW_HEIGHT = 12;
const GAP = 1;
/** Keeps a full row clear of the cell's rounded corners. */
const SIDE_MARGIN = 4;

function getRowWidth(marks: Mark[]): number {
  return marks.reduce((width, { size }) => width + size + GAP, 0);
}

/** A cell's marks as one drawing, which is cheaper than one each and shrinks to fit the cell. */
export function MarkRow({ marks }: { marks: Mark[] }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={MARK_ROW_HEIGHT}
      viewBox={`${-SIDE_MARGIN} 0 ${getRowWidth(marks) - GAP + 2 * SIDE_MARGIN} ${MARK_ROW_HEIGHT}`}
    >
      {marks.map(({ path, color, size }, index) => {
        const x = getRowWidth(marks.slice(0, index));
        const y = (MARK_ROW_HEIGHT - size) / 2;
        return <Path key={index} d={`M${x} ${y}${path}`} fill={colors[color]} />;
      })}
    </Svg>
  );
}
