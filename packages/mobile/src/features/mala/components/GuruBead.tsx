import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { RING_CENTRE } from "../lib/ringGeometry";
import { getMaterialFill } from "./BeadGradients";

function buildThreadsPath(offsets: number[]): string {
  return offsets
    .map((offset) => `M${offset * 0.36} 27Q${offset * 0.8} 42 ${offset} ${73 - offset ** 2 / 60}`)
    .join("");
}

const DARK_THREADS_PATH = buildThreadsPath([-12, -8, -2.5, 2, 5.5, 8.5, 11, 13]);
const LIGHT_THREADS_PATH = buildThreadsPath([-10, -6, -4.2, -0.4, 3.8]);

/** The large bead at the bottom of the ring, with its cap and tassel. */
export function GuruBead({ centreY, radius }: { centreY: number; radius: number }) {
  return (
    <>
      <G transform={`translate(${RING_CENTRE} ${centreY + radius})`}>
        <Path d="M-5 26Q-12 42-14.5 70Q0 77 14.5 70Q12 42 5 26Z" fill="#a5362a" />
        <Path d={DARK_THREADS_PATH} fill="none" stroke="#711f19" strokeWidth={0.9} />
        <Path d={LIGHT_THREADS_PATH} fill="none" stroke="#d2604a" strokeWidth={0.8} />
        <Ellipse cy={17.5} rx={7} ry={7.5} fill="#a5362a" />
        <Path
          d="M-1 11Q-6 17-3 24M0 11Q-1.5 17-.5 24"
          fill="none"
          stroke="#d2604a"
          strokeWidth={0.8}
        />
        <Path d="M1 11Q7 17 4 24M.5 11Q3 17 2 24" fill="none" stroke="#711f19" strokeWidth={0.8} />
        <Rect x={-6} y={22} width={12} height={6} rx={2} fill="#dcaa48" />
        <Path d="M-6 24H6M-6 26H6" stroke="#94661a" strokeWidth={0.6} />
        <Path
          d="M-7.5-3Q-8 3-4.5 5Q-6 9-3 11.5H3Q6 9 4.5 5Q8 3 7.5-3Z"
          fill={getMaterialFill("sandalwood")}
        />
      </G>
      <Circle cx={RING_CENTRE} cy={centreY} r={radius} fill={getMaterialFill("jade")} />
    </>
  );
}
