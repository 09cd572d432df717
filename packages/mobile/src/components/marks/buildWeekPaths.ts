import { groupBy } from "@/lib/groupBy";
import type { ColorRole } from "@/theme/palettes";

import { type Mark, MAX_MARK_SIZE } from "./mark";

/** The width of one day in SVG units, which are points on a typical phone. */
export const COLUMN_WIDTH = 49;
/** Keeps a full row of marks clear of the cell's rounded corners. */
const MAX_ROW_WIDTH = 36;
const GAP = 1;

type WeekPath = { color: ColorRole; scale: number; commands: string };

function sumWidths(marks: Mark[]): number {
  return marks.reduce((width, { size }) => width + size + GAP, 0);
}

function buildDayPaths(marks: Mark[], columnIndex: number): WeekPath[] {
  const rowWidth = sumWidths(marks) - GAP;
  const scale = Math.min(1, MAX_ROW_WIDTH / rowWidth);
  const centerX = ((columnIndex + 0.5) * COLUMN_WIDTH) / scale;
  const centerY = MAX_MARK_SIZE / 2 / scale;
  return marks.map(({ path, color, size }, index) => {
    const x = centerX - rowWidth / 2 + sumWidths(marks.slice(0, index));
    return { color, scale, commands: `M${x} ${centerY - size / 2}${path}` };
  });
}

/** Centres each column's marks, shrunk to fit, and merges those that share a colour and a scale. */
export function buildWeekPaths(marksByColumn: Mark[][]): WeekPath[] {
  const paths = marksByColumn.flatMap(buildDayPaths);
  const pathsByStyle = groupBy(paths, ({ color, scale }) => `${color} ${scale}`);
  return [...pathsByStyle.values()].map((group) => ({
    ...group[0]!,
    commands: group.map(({ commands }) => commands).join(""),
  }));
}
