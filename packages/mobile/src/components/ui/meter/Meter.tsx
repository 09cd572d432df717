import { View } from "react-native";

import { clamp } from "@/lib/clamp";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/tokens";

export function Meter({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = clamp(fraction * 100, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 10,
    overflow: "hidden",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.rule,
  },
  fill: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
