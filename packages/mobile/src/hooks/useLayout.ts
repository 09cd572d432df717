import { useWindowDimensions } from "react-native";

import { getFontScale } from "@/theme/fontScale";

const WIDE_BREAKPOINT = 800;
const COMPACT_BREAKPOINT = 280;

/** `isWide` has room for two columns. `isCompact` has too little for labels side by side. */
export function useLayout(): { isWide: boolean; isCompact: boolean } {
  const { width } = useWindowDimensions();
  const scaledWidth = width / Math.max(1, getFontScale());
  return { isWide: scaledWidth >= WIDE_BREAKPOINT, isCompact: scaledWidth < COMPACT_BREAKPOINT };
}
