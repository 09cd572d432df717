import type { ObservanceKind } from "@pinegate/calendar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { getScript } from "@/i18n/scripts";
import { getFontScale } from "@/theme/fontScale";
import { TEXT_VARIANTS } from "@/theme/typography";

import { ObservanceMark } from "./ObservanceMark";

type CellMarksProps = {
  lunarText: string | null;
  language: string;
  kinds: ObservanceKind[];
  practiceMarks: ReactNode;
};

/** The narrowest window whose cells fit the longest lunar word at the default text size. */
const FULL_SIZE_WINDOW_WIDTH = 360;
/** Tibetan digits are small for their font size and use little of the line's height. */
const TIBETAN_DIGIT_SIZE = 17;

export function CellMarks({ lunarText, language, kinds, practiceMarks }: CellMarksProps) {
  const { width } = useWindowDimensions();
  const fitRatio = Math.min(1, width / getFontScale() / FULL_SIZE_WINDOW_WIDTH);
  const isTibetan = getScript(language) === "tibetan";
  return (
    <>
      {lunarText !== null && (
        <AppText
          variant="tiny"
          color="muted"
          align="center"
          language={language}
          fontSize={(isTibetan ? TIBETAN_DIGIT_SIZE : TEXT_VARIANTS.tiny.size) * fitRatio}
          style={isTibetan && styles.tibetanDigits}
        >
          {lunarText}
        </AppText>
      )}
      <View style={styles.marks}>
        {kinds.map((kind) => (
          <ObservanceMark key={kind} kind={kind} />
        ))}
        <View style={styles.practiceMarks}>{practiceMarks}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tibetanDigits: { marginVertical: -6 },
  marks: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    minHeight: 12,
    marginTop: 2,
  },
  practiceMarks: { maxWidth: "100%" },
});
