import Svg, { Path } from "react-native-svg";

import type { PracticeType } from "@/lib/practice/practiceSession";
import { useTheme } from "@/theme/useTheme";

// Each type has its own shape, so the marks do not depend on colour vision.
const MARK_PATHS: Record<PracticeType, string> = {
  bow: "M5 .5 10 9.5H0Z",
  mala: "M0 5a5 5 0 1 0 10 0A5 5 0 1 0 0 5ZM2.6 5a2.4 2.4 0 1 0 4.8 0 2.4 2.4 0 1 0-4.8 0Z",
  moktak: "M5 0l5 5-5 5-5-5Z",
  meditation: "M.3 5a4.7 4.7 0 1 0 9.4 0A4.7 4.7 0 1 0 .3 5Z",
  guided: "M.8.8h8.4v8.4H.8Z",
};

export function PracticeMark({ type, size = 12 }: { type: PracticeType; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 10 10">
      <Path d={MARK_PATHS[type]} fill={colors[type]} fillRule="evenodd" />
    </Svg>
  );
}
