import Svg, { Path } from "react-native-svg";

import type { ColorRole } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

/** `path` is drawn in a 12-unit square, and `size` is its side in a calendar cell. */
export type Mark = { path: string; color: ColorRole; size: number };

export const MARK_GRID_SIZE = 12;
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
      height={MARK_GRID_SIZE}
      viewBox={`${-SIDE_MARGIN} 0 ${getRowWidth(marks) - GAP + 2 * SIDE_MARGIN} ${MARK_GRID_SIZE}`}
    >
      {marks.map(({ path, color, size }, index) => {
        const x = getRowWidth(marks.slice(0, index));
        const y = (MARK_GRID_SIZE - size) / 2;
        return (
          <Path
            key={index}
            d={path}
            fill={colors[color]}
            transform={`translate(${x} ${y}) scale(${size / MARK_GRID_SIZE})`}
          />
        );
      })}
    </Svg>
  );
}
