import { getDirection } from "@/i18n/scripts";
import { useLanguage } from "@/i18n/useLanguage";

/** The joystick stays under the left thumb in every language, so its layout undoes mirroring. */
export function useIsRightToLeft(): boolean {
  return getDirection(useLanguage()) === "rtl";
}
