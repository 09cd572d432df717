import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACE } from "@/theme/tokens";

import { Panel } from "../panel/Panel";
import { Section } from "../section/Section";

/** A card of rows with a divider between each pair. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  const panel = (
    <Panel style={styles.panel}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Panel>
  );
  return title ? <Section title={title}>{panel}</Section> : panel;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 0, paddingVertical: SPACE.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.rule },
}));
