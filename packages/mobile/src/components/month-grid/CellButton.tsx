import { Pressable } from "react-native";

import type { CellButtonProps } from "./cellButtonProps";

export function CellButton({ label, ...pressableProps }: CellButtonProps) {
  return <Pressable role="button" aria-label={label} {...pressableProps} />;
}
