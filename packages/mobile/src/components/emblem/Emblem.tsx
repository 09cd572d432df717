import { Image } from "react-native";

export function Emblem({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require("@/assets/icons/splash.png")}
      style={{ width: size, height: size }}
    />
  );
}
