import { getDirection } from "./scripts";
import { useLanguage } from "./useLanguage";

export function useIsRightToLeft(): boolean {
  return getDirection(useLanguage()) === "rtl";
}
