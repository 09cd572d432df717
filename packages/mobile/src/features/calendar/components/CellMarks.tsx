import type { ObservanceKind } from "@pinegate/calendar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { getFontScale } from "@/theme/fontScale";
import { TEXT_VARIANTS } from "@/theme/typography";

import { ObservanceMark } from "./ObservanceMark";

type CellMarksProps = {
  lunarText: string | null;
  language: string;
  kind: ObservanceKind | undefined;
  practiceMarks: ReactNode;
};

/** The narrowest window whose cells fit the longest lunar word at the default text size. */
const FULL_SIZE_WINDOW_WIDTH = 360;

export function CellMarks({ lunarText, language, kind, practiceMarks }: CellMarksProps) {
  const { width } = useWindowDimensions();
  const fitRatio = Math.min(1, width / getFontScale() / FULL_SIZE_WINDOW_WIDTH);
  return (
    <>
      {lunarText !== null && (
        <AppText
          variant="tiny"
          color="muted"
          align="center"
          language={language}
          fontSize={TEXT_VARIANTS.tiny.size * fitRatio}
        >
          {lunarText}
        </AppText>
      )}
      <View style={styles.marks}>
        {kind && <ObservanceMark kind={kind} />}
        <View style={styles.practiceMarks}>{practiceMarks}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    minHeight: 12,
  },
  practiceMarks: { maxWidth: "100%" },
});
