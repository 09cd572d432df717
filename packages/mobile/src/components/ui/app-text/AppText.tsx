import { Text, type TextProps } from "react-native";

import { useLanguage } from "@/i18n/useLanguage";
import type { ColorRole } from "@/theme/palettes";
import type { TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { getInheritedLanguageProps, getLanguageProps } from "./getLanguageProps";
import { getTextStyle } from "./getTextStyle";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "start" | "center" | "end";
  /** The BCP 47 tag of text that is not in the app's language. It selects the font and the voice. */
  language?: string;
  fontSize?: number;
};

export function AppText({
  variant = "body",
  color = "text",
  align = "start",
  language,
  fontSize,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const appLanguage = useLanguage();
  const languageTag = language ?? appLanguage;
  return (
    <Text
      {...(languageTag === appLanguage
        ? getInheritedLanguageProps(appLanguage)
        : getLanguageProps(languageTag))}
      {...textProps}
      style={[
        getTextStyle(variant, languageTag, fontSize),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
