import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

/** Stretches buttons across a row, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
