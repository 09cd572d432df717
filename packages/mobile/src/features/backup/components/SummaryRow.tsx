import { View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACE } from "@/theme/tokens";

type SummaryRowProps = { label: string; value: string; testID: string };

export function SummaryRow({ label, value, testID }: SummaryRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText color="muted" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="label" style={styles.text} testID={testID}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  text: { maxWidth: "100%" },
}));
