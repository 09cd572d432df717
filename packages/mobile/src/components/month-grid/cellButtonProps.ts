import type { ReactNode } from "react";
import type { PressableProps } from "react-native";

export type CellButtonProps = PressableProps & {
  /** Spoken instead of `children`. */
  label: string;
  children: ReactNode;
};
