import { AppPressable } from "../ui/app-pressable/AppPressable";
import type { CellButtonProps } from "./cellButtonProps";

export function CellButton({ label, ...pressableProps }: CellButtonProps) {
  return <AppPressable role="button" aria-label={label} {...pressableProps} />;
}
