import { Platform, type ViewStyle } from "react-native";

/** In a browser, a view without its own layer repaints everything it overlaps when it animates. */
export const COMPOSITOR_LAYER = Platform.select({ web: { willChange: "transform" } as ViewStyle });
