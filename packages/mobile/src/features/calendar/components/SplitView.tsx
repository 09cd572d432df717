import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

type SplitViewProps = {
  list: ReactNode;
  detail: ReactNode;
  /** A new key scrolls the detail pane back to its top. */
  detailKey: string;
};

/** The panes scroll separately, so the detail stays in view while the list is scrolled. */
export function SplitView({ list, detail, detailKey }: SplitViewProps) {
  return (
    <View style={styles.panes}>
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        {list}
      </ScrollView>
      <ScrollView
        key={detailKey}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.detail}
        contentContainerStyle={styles.content}
      >
        {detail}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the cards' shadows from being clipped, and the margin cancels it.
  panes: { flex: 1, flexDirection: "row", marginHorizontal: -SPACE.sm },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xxl },
  list: { flexBasis: 0, flexGrow: 6 },
  detail: { flexBasis: 0, flexGrow: 5 },
});
