import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";

const OUTLINE_PATH =
  "M206 96C264 96 306 136 306 189S264 282 206 282C166 282 140 262 120 240C110 229 100 230 90 234C54 248 20 226 20 189S54 130 90 144C100 148 110 149 120 138C140 116 166 96 206 96Z";
const HANDLE_HOLE_PATH =
  "M70 166C86 166 100 176 100 189S86 212 70 212C55 212 45 202 45 189S55 166 70 166Z";
const GRAIN_PATH = [
  "M128 140C160 112 216 98 262 115",
  "M118 158C160 126 226 110 283 134",
  "M114 171C150 150 176 138 214 137S274 142 295 153",
  "M140 166C170 152 232 152 301 170",
  "M113 204C150 216 214 226 301 209",
  "M118 219C156 238 224 246 292 231",
  "M132 243C170 262 226 264 274 252",
  "M30 178C36 154 62 144 88 153",
  "M30 202C38 225 64 233 88 225",
  "M112 187C130 181 146 184 162 180",
].join("");

/** A Korean moktak: a hollow body with a slit that ends in a round hole, and a ring handle. */
export function MoktakBody() {
  return (
    <>
      <Defs>
        <RadialGradient
          id="moktak-wood"
          gradientUnits="userSpaceOnUse"
          cx={190}
          cy={160}
          fx={182}
          fy={138}
          r={135}
        >
          <Stop offset={0} stopColor="#e6ac66" />
          <Stop offset={0.4} stopColor="#c17e3e" />
          <Stop offset={0.78} stopColor="#8a4c22" />
          <Stop offset={1} stopColor="#603016" />
        </RadialGradient>
        <RadialGradient id="moktak-sheen">
          <Stop offset={0} stopColor="#fff4dc" stopOpacity={0.7} />
          <Stop offset={1} stopColor="#fff4dc" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path
        d={OUTLINE_PATH + HANDLE_HOLE_PATH}
        fillRule="evenodd"
        fill="url(#moktak-wood)"
        stroke="#4a2410"
        strokeWidth={1.2}
      />
      <G fill="none" strokeLinecap="round">
        <Path d={GRAIN_PATH} stroke="#4a2410" strokeOpacity={0.16} strokeWidth={1.2} />
        <Path
          d="M31 186C33 163 54 148 80 153"
          stroke="#e6ac66"
          strokeOpacity={0.25}
          strokeWidth={10}
        />
        <Path
          d="M35 172C42 158 56 150 72 151M51 208C61 218 80 218 94 207"
          stroke="#f6d5a0"
          strokeOpacity={0.45}
          strokeWidth={2.5}
        />
        <Path
          d="M121 138C106 168 106 210 121 240M130 129C113 166 113 212 130 249"
          stroke="#4a2410"
          strokeOpacity={0.55}
          strokeWidth={2}
        />
        <Path
          d="M125 135C109 167 109 211 125 244"
          stroke="#f6d5a0"
          strokeOpacity={0.3}
          strokeWidth={2}
        />
        <Path
          d="M173 199A17 17 0 0 0 203 198C240 201 276 200 304 196"
          stroke="#e9b676"
          strokeOpacity={0.8}
          strokeWidth={2.5}
        />
      </G>
      <Ellipse
        cx={184}
        cy={130}
        rx={46}
        ry={20}
        transform="rotate(-14 184 130)"
        fill="url(#moktak-sheen)"
      />
      <Circle cx={188} cy={191} r={16} fill="#200e05" />
      <Path d="M198 188C240 190 276 188 306 183V195C276 199 240 200 198 196Z" fill="#200e05" />
    </>
  );
}
