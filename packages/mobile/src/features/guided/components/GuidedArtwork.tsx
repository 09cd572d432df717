import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import type { NarrationId } from "@/services/audio/sounds";
import type { Palette } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

const HEIGHT = 112;
const WAVE_OFFSETS = [
  { x: 0, y: 62 },
  { x: -70, y: 78 },
  { x: -150, y: 96 },
];
const HALO_RADII = [62, 96, 134, 176, 222, 272];
const PETAL_ANGLES = [-68, 68, -34, 34, 0];
const RIPPLE_RADII = [72, 116, 166, 224];
const STONES = [
  { cy: 86, rx: 40, ry: 13 },
  { cy: 62, rx: 30, ry: 11 },
  { cy: 42, rx: 21, ry: 9 },
];

function WavesArtwork({ colors }: { colors: Palette }) {
  return (
    <>
      <Circle cx={0} cy={50} r={24} fill={colors.highlight} />
      {WAVE_OFFSETS.map(({ x, y }) => (
        <Path
          key={y}
          d={`M${x - 330} ${y} q55 -22 110 0 ${"t110 0 ".repeat(7)} V${HEIGHT} H${x - 330} Z`}
          fill={colors.guided}
          fillOpacity={0.34}
        />
      ))}
    </>
  );
}

function LotusArtwork({ colors }: { colors: Palette }) {
  return (
    <G transform="translate(0 90)">
      {HALO_RADII.map((radius) => (
        <Circle key={radius} cy={-16} r={radius} fill={colors.highlight} fillOpacity={0.09} />
      ))}
      {PETAL_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0 0 C-20 -16 -17 -42 0 -60 C17 -42 20 -16 0 0 Z"
          transform={`rotate(${angle})`}
          fill={colors.bow}
          fillOpacity={0.62}
        />
      ))}
    </G>
  );
}

function CairnArtwork({ colors }: { colors: Palette }) {
  return (
    <>
      {RIPPLE_RADII.map((radius) => (
        <Ellipse
          key={radius}
          cy={94}
          rx={radius}
          ry={radius / 5}
          fill={colors.meditation}
          fillOpacity={0.1}
        />
      ))}
      {STONES.map((stone, index) => (
        <Ellipse key={stone.cy} {...stone} fill={colors.meditation} fillOpacity={1 - index * 0.2} />
      ))}
      <Ellipse cy={26} rx={12} ry={7} fill={colors.highlight} />
    </>
  );
}

const ARTWORKS = { breathing: WavesArtwork, lovingKindness: LotusArtwork, bodyScan: CairnArtwork };

export function GuidedArtwork({ meditationId }: { meditationId: NarrationId }) {
  const { colors } = useTheme();
  const Artwork = ARTWORKS[meditationId];
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`-320 0 640 ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Artwork colors={colors} />
    </Svg>
  );
}
