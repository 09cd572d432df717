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
  const script = getScript(language);
  const isTibetan = script === "tibetan";
  // A Burmese date needs two lines, and as separate texts they can overlap their unused height.
  const lines = script === "myanmar" ? text.split(" ") : [text];
  return lines.map((line, index) => (
    <AppText
      key={index}
      variant="tiny"
      color="muted"
      align="center"
      language={language}
      fontSize={(isTibetan ? TIBETAN_DIGIT_SIZE : TEXT_VARIANTS.tiny.size) * fitRatio}
      style={isTibetan || script === "myanmar" ? styles.tallCaption : styles.caption}
    >
      {line}
    </AppText>
  ));
}

// The longest words need the width of the cell's border too.
const styles = StyleSheet.create({
  tallCaption: { marginHorizontal: -2, marginTop: -5, marginBottom: -4 },
  caption: { marginHorizontal: -2, marginTop: 2 },
});
