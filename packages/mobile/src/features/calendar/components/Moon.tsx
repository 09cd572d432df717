import Svg, { Circle, Path } from "react-native-svg";

import { DARK_PALETTE } from "@/theme/palettes";

import { buildMoonPath } from "../lib/buildMoonPath";

const SIZE = 88;

/** The sky is dark in both themes, so the lit part is always the brighter one. */
export function Moon({ phase }: { phase: number }) {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-1.6 -1.6 3.2 3.2">
      <Circle r={1.6} fill={DARK_PALETTE.brandWash} />
      <Circle r={1} fill={DARK_PALETTE.text} fillOpacity={0.12} />
      <Path d={buildMoonPath(phase)} fill={DARK_PALETTE.highlightText} />
    </Svg>
  );
}
