import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

/** Side by side in a wide window, and stacked otherwise. */
export function Columns({ primary, secondary }: { primary: ReactNode; secondary: ReactNode }) {
  const { isWide } = useLayout();
  // Stacked, `secondary` is mostly below the fold, so `primary` is painted first.
  const showsSecondary = useDeferredValue(true, isWide);
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.primary]}>{primary}</View>
      <View style={[styles.stack, isWide && styles.secondary]}>{showsSecondary && secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.lg },
  row: { flexDirection: "row", alignItems: "flex-start" },
  primary: { flex: 6 },
  secondary: { flex: 5 },
});
