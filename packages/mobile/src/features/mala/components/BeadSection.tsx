import { memo } from "react";
import { Path } from "react-native-svg";

import type { Bead } from "../lib/ringGeometry";
import { getMaterialFill } from "./BeadGradients";

type BeadSectionProps = { beads: Bead[]; countedBeadCount: number };

/** A few neighbouring beads. It is memoised, so that a tap renders only the section it changes. */
export const BeadSection = memo(function BeadSection({
  beads,
  countedBeadCount,
}: BeadSectionProps) {
  const shapes = beads.map((bead, index) => {
    const isCounted = index < countedBeadCount;
    const wood = isCounted ? "sandalwood" : "rosewood";
    return {
      ...bead.buildShape(isCounted),
      fill: getMaterialFill(bead.isMarker ? "jade" : wood),
    };
  });
  return (
    <>
      <Path
        d={shapes.map((shape) => shape.outline).join("")}
        transform="translate(1 2.5)"
        fill="#2a1608"
        fillOpacity={0.14}
      />
      {shapes.map((shape, index) => (
        <Path key={index} d={shape.outline} fill={shape.fill} />
      ))}
      <Path
        d={shapes.map((shape) => shape.grain).join("")}
        fill="none"
        stroke="#3a1a08"
        strokeOpacity={0.17}
        strokeWidth={0.7}
      />
    </>
  );
});
