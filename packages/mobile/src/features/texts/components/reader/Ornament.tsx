import { View } from "react-native";

import { Glyph } from "@/components/ui/glyph/Glyph";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACE } from "@/theme/tokens";

export function Ornament() {
  const styles = useStyles();
  return (
    <View style={styles.ornament}>
      <View style={styles.rule} />
      <Glyph name="lotus" color="highlight" />
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ornament: { flexDirection: "row", alignItems: "center", alignSelf: "center", gap: SPACE.md },
  rule: { width: 40, height: 1, backgroundColor: colors.highlight, opacity: 0.6 },
}));
