import Svg, { Path } from "react-native-svg";

/** Draws on Lucide's 24-unit grid, for the subjects that Lucide lacks. */
function createGlyph(pathData: string) {
  return function PracticeGlyph({ size, color }: { size: number; color: string }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const MALA_BEADS_PATH = Array.from({ length: 9 }, (_, index) => {
  const angle = ((index + 1) / 10) * 2 * Math.PI;
  return buildCirclePath(12 + 7.2 * Math.sin(angle), 9.8 + 7.2 * Math.cos(angle), 0.7);
}).join("");

export const TempleGlyph = createGlyph(
  "M2 8.5C4.5 8.3 6.5 6.6 7.5 4h9c1 2.6 3 4.3 5.5 4.5-1 1.7-2.5 2.5-4.5 2.5h-11C4.5 11 3 10.2 2 8.5ZM7 11v9M17 11v9M7 14.5h10M4.5 20h5M14.5 20h5",
);
export const LotusGlyph = createGlyph(
  "M12 19c-4.5-3.5-4.5-10 0-14.5 4.5 4.5 4.5 11 0 14.5ZM8.6 11.5C6.7 9.9 4.5 9.3 2.2 9.3 2.5 15.5 6 19 12 19s9.5-3.5 9.8-9.7c-2.3 0-4.5.6-6.4 2.2",
);
export const MalaGlyph = createGlyph(
  `${MALA_BEADS_PATH}${buildCirclePath(12, 17, 1.1)}M12 18l-1.5 4.5M12 18l1.5 4.5`,
);
export const MoktakGlyph = createGlyph(
  `${buildCirclePath(12, 14.5, 7.5)}M9 7.5V5a3 3 0 0 1 6 0v2.5M4.8 16H13${buildCirclePath(14, 16, 0.8)}`,
);
export const BowGlyph = createGlyph(
  `${buildCirclePath(18.5, 11.5, 2.3)}M3 19h7l-4.5-5c.5-4 5-5.5 8-3l1.5 8h7`,
);
