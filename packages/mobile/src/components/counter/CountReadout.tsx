import { StyleSheet, View } from "react-native";

import { getScript } from "@/i18n/scripts";
import { useFormatters } from "@/i18n/useFormatters";
import { useLanguage } from "@/i18n/useLanguage";
import { getFontScale } from "@/theme/fontScale";

import { AppText } from "../ui/app-text/AppText";

type CountReadoutProps = { count: number; caption: string; diameter: number; testID: string };

/** Large numerals for the centre of a ring. They scale with `diameter` so that they always fit. */
export function CountReadout({ count, caption, diameter, testID }: CountReadoutProps) {
  const { formatDigits } = useFormatters();
  const digits = formatDigits(count);
  const unscaledDiameter = diameter / getFontScale();
  // At full size, the tall Burmese line would push the caption out of the ring.
  const maxSizeRatio = getScript(useLanguage()) === "myanmar" ? 0.19 : 0.26;
  return (
    <View accessible style={[styles.readout, { width: diameter, height: diameter }]}>
      <AppText
        variant="display"
        align="center"
        fontSize={unscaledDiameter * Math.min(maxSizeRatio, 0.82 / digits.length)}
        testID={testID}
      >
        {digits}
      </AppText>
      <AppText
        variant="label"
        color="muted"
        align="center"
        fontSize={Math.min(17, unscaledDiameter * 0.07)}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { position: "absolute", alignItems: "center", justifyContent: "center" },
  caption: { maxWidth: "60%" },
});
