import type { ReactNode } from "react";
import { View } from "react-native";

import { getDirection } from "@/i18n/scripts";
import { useLanguage } from "@/i18n/useLanguage";

/** Yoga's `direction` mirrors the layout at once, whereas I18nManager requires a restart. */
export function DirectionRoot({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, direction: getDirection(useLanguage()) }}>{children}</View>;
}
