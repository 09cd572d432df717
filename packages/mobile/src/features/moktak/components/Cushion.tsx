import { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

export function Cushion() {
  return (
    <>
      <Defs>
        <LinearGradient id="cushion-silk" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#c9553d" />
          <Stop offset={0.55} stopColor="#a5362a" />
          <Stop offset={1} stopColor="#641a15" />
        </LinearGradient>
        <RadialGradient id="cushion-shadow">
          <Stop offset={0.45} stopColor="#1d0b04" stopOpacity={0.5} />
          <Stop offset={1} stopColor="#1d0b04" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={184} cy={322} rx={160} ry={22} fill="url(#cushion-shadow)" opacity={0.6} />
      <Path
        d="M36 285C36 256 106 243 184 243S332 256 332 285C332 318 268 332 184 332S36 318 36 285Z"
        fill="url(#cushion-silk)"
      />
      <Path
        d="M36.5 283C52 305 114 314 184 314S316 305 331.5 283"
        fill="none"
        stroke="#dcaa48"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d="M48 281C68 299 122 306 184 306S300 299 320 281"
        fill="none"
        stroke="#ecc571"
        strokeWidth={1.6}
        strokeDasharray={[0.5, 7]}
        strokeLinecap="round"
      />
      <Ellipse cx={200} cy={277} rx={104} ry={22} fill="url(#cushion-shadow)" />
    </>
  );
}
