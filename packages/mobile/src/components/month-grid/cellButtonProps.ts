import type { ReactNode } from "react";

import type { AppPressableProps } from "../ui/app-pressable/AppPressable";

export type CellButtonProps = AppPressableProps & {
  /** Spoken instead of `children`. */
  label: string;
  children: ReactNode;
};
