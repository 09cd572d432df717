import { useMemo } from "react";
import Svg, { Circle } from "react-native-svg";

import { clamp } from "@/lib/clamp";

import { buildRingGeometry, RING_CENTRE, RING_HEIGHT, RING_WIDTH } from "../lib/ringGeometry";
import { BeadGradients } from "./BeadGradients";
import { BeadSection } from "./BeadSection";
import { GuruBead } from "./GuruBead";

export function BeadRing({
  beadCount,
  countedBeadCount,
}: {
  beadCount: number;
  countedBeadCount: number;
}) {
  const { radius, guruRadius, sections } = useMemo(() => buildRingGeometry(beadCount), [beadCount]);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${RING_WIDTH} ${RING_HEIGHT}`}>
      <BeadGradients />
      <Circle
        cx={RING_CENTRE}
        cy={RING_CENTRE}
        r={radius}
        fill="none"
        stroke="#b04332"
        strokeWidth={2.2}
      />
      {sections.map(({ startIndex, beads }) => (
        <BeadSection
          key={startIndex}
          beads={beads}
          countedBeadCount={clamp(countedBeadCount - startIndex, 0, beads.length)}
        />
      ))}
      <GuruBead centreY={RING_CENTRE + radius} radius={guruRadius} />
    </Svg>
  );
}
