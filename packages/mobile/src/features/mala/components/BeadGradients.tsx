import { Defs, RadialGradient, Stop } from "react-native-svg";

const STOP_OFFSETS = [0, 0.2, 0.6, 1];

// From the highlight to the shadow side.
const MATERIAL_COLORS = {
  rosewood: ["#d5a488", "#9a5838", "#6d351f", "#35170c"],
  sandalwood: ["#fff3d2", "#f0c673", "#cf9338", "#7d4e16"],
  jade: ["#e2f6e8", "#7fc7a4", "#3b8666", "#164334"],
};

export type Material = keyof typeof MATERIAL_COLORS;

export function getMaterialFill(material: Material): string {
  return `url(#mala-${material})`;
}

export function BeadGradients() {
  return (
    <Defs>
      {Object.entries(MATERIAL_COLORS).map(([material, colors]) => (
        <RadialGradient
          key={material}
          id={`mala-${material}`}
          cx="38%"
          cy="30%"
          fx="34%"
          fy="26%"
          r="72%"
        >
          {colors.map((color, index) => (
            <Stop key={color} offset={STOP_OFFSETS[index]} stopColor={color} />
          ))}
        </RadialGradient>
      ))}
    </Defs>
  );
}
