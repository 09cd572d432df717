import { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

/** Drawn at the moment of contact with the body. */
export function Mallet() {
  return (
    <G transform="translate(204 83) rotate(-7)">
      <Defs>
        <LinearGradient id="mallet-wood" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#d9a35e" />
          <Stop offset={0.3} stopColor="#f0cd94" />
          <Stop offset={1} stopColor="#8a5226" />
        </LinearGradient>
      </Defs>
      <G fill="url(#mallet-wood)" stroke="#6b3a18" strokeWidth={0.9}>
        <Path d="M20-4L140-6Q147-6 147 0T140 6L20 4Z" />
        <Path d="M-19 0C-19-9-10-14 0-14C12-14 20-6 30-4.5V4.5C20 6 12 14 0 14C-10 14-19 9-19 0Z" />
      </G>
      <Path
        d="M120-5.5V5.5M125-5.5V5.5M130-5.5V5.5"
        stroke="#a5362a"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}
