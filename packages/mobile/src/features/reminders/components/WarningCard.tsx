import type { ReactNode } from "react";

import { AlertText } from "@/components/ui/announcement/AlertText";
import { Panel } from "@/components/ui/panel/Panel";
import { createThemedStyles } from "@/theme/createThemedStyles";

type WarningCardProps = { message: string; children: ReactNode; testID: string };

export function WarningCard({ message, children, testID }: WarningCardProps) {
  const styles = useStyles();
  return (
    <Panel style={styles.card} testID={testID}>
      <AlertText variant="label">{message}</AlertText>
      {children}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.highlightWash },
}));
