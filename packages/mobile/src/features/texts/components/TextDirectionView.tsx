import { Platform, View, type ViewProps } from "react-native";

import { getLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { getDirection } from "@/i18n/scripts";

/** Lays out its children in the direction of `language`, whatever the direction of the menus. */
export function TextDirectionView({
  language,
  style,
  ...viewProps
}: ViewProps & { language: string }) {
  // A browser takes the direction from the `dir` attribute, and rejects the style.
  const directionStyle = Platform.select({ native: { direction: getDirection(language) } });
  return <View {...getLanguageProps(language)} {...viewProps} style={[directionStyle, style]} />;
}
