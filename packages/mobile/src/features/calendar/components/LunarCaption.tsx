import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { getScript } from "@/i18n/scripts";
import { getFontScale } from "@/theme/fontScale";
import { TEXT_VARIANTS } from "@/theme/typography";

type LunarCaptionProps = { text: string; language: string };

/** The narrowest window whose cells fit the longest lunar word at the default text size. */
const FULL_SIZE_WINDOW_WIDTH = 360;
/** Tibetan digits are small for their font size and use little of the line's height. */
const TIBETAN_DIGIT_SIZE = 17;

export function LunarCaption({ text, language }: LunarCaptionProps) {
  const { width } = useWindowDimensions();
  const fitRatio = Math.min(1, width / getFontScale() / FULL_SIZE_WINDOW_WIDTH);
  const isTibetan = getScript(language) === "tibetan";
  return (
    <AppText
      variant="tiny"
      color="muted"
      align="center"
      language={language}
      fontSize={(isTibetan ? TIBETAN_DIGIT_SIZE : TEXT_VARIANTS.tiny.size) * fitRatio}
      style={isTibetan ? styles.tibetanDigits : styles.caption}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tibetanDigits: { marginVertical: -6 },
  caption: { marginBottom: 2 },
});
