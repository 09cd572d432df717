import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { Glyph } from "../glyph/Glyph";

export function InfoNote({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Glyph name="info" size={18} color="muted" />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
  text: { flex: 1, minWidth: 0 },
}));
